import { useRef } from 'react';

/** Keeps the section being typed in at the top as the keyboard shrinks the form. */
export default function useFieldInView() {
  const scrollView = useRef(null);
  const tops = useRef({});
  const focused = useRef(null);
  const reveal = () =>
    scrollView.current?.scrollTo({ y: tops.current[focused.current] ?? 0 });
  const section = name => ({
    onLayout: event => (tops.current[name] = event.nativeEvent.layout.y),
  });
  const field = name => ({
    onFocus() {
      focused.current = name;
      reveal();
    },
  });
  return { scroll: { ref: scrollView, onLayout: reveal }, section, field };
}
