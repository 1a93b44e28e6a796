import { countOf } from './formatters';

export const alertText = ({ label, count }) =>
  count
    ? {
        title: 'Packs still charged',
        body: `${countOf(count, 'more pack')} are still fully charged — discharge to storage.`,
      }
    : {
        title: 'Pack still charged',
        body: `${label} has been fully charged for 48 h — discharge to storage.`,
      };
