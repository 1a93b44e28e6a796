import { useEffect, useState } from 'react';
import { SectionList, View } from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import Caption from '../../components/common/Caption';
import FactRow from '../../components/common/FactRow';
import TaskNotice from '../../components/common/TaskNotice';
import BottomBar from '../../components/layout/BottomBar';
import layout from '../../components/layout/styles';
import TopBar from '../../components/layout/TopBar';
import useBackButton from '../../hooks/useBackButton';
import useTask from '../../hooks/useTask';
import useTransfers from '../../hooks/useTransfers';
import { countOf, describeKind } from '../../utils/formatters';
import ImportQuestion from './ImportQuestion';
import ImportSummary from './ImportSummary';

function describeAddition({ pack, isNew, added, keepsLatest }) {
  if (isNew) {
    return `New ${describeKind(pack)} · ${countOf(added, 'reading')}`;
  }
  const readings = countOf(added, keepsLatest ? 'earlier reading' : 'reading');
  return `Your ${pack.archived ? 'retired pack' : 'pack'} · ${readings}`;
}

const sectionsOf = ({ refused = [], additions = [] }) =>
  [
    {
      title: `${countOf(refused.length, 'row')} refused`,
      data: refused.map(({ line, cause }) => ({
        key: String(line),
        name: `Line ${line}`,
        fact: cause,
      })),
    },
    {
      title: 'Will be added',
      data: additions.map(addition => ({
        key: addition.pack.id,
        name: addition.pack.label,
        fact: describeAddition(addition),
      })),
    },
  ].filter(section => section.data.length > 0);

export default function ImportPreview({
  file: { name, table },
  onImported,
  onClose,
}) {
  const { previewCsv, importCsv } = useTransfers();
  const task = useTask();
  const { busy, run } = task;
  const [answers, setAnswers] = useState({});
  const [plannedFor, setPlannedFor] = useState(null);
  const [plan, setPlan] = useState({ questions: [] });
  useBackButton(onClose);

  // An answer given while a plan is being made gets its own plan afterwards.
  useEffect(() => {
    if (!busy && plannedFor !== answers) {
      setPlannedFor(answers);
      setPlan(({ questions }) => ({ questions }));
      run(async step => setPlan(await previewCsv({ table, answers, step })));
    }
  }, [answers, busy, plannedFor, previewCsv, run, table]);

  return (
    <>
      <TopBar title="Import CSV" subtitle={name} onClose={onClose} />
      <SectionList
        sections={sectionsOf(plan)}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.content}
        ListHeaderComponent={
          <View style={layout.stack}>
            {plan.questions.map(question => (
              <ImportQuestion
                key={question.id}
                question={question}
                answer={answers[question.id]}
                onAnswer={answer =>
                  setAnswers({ ...answers, [question.id]: answer })
                }
              />
            ))}
            {plan.totals && <ImportSummary plan={plan} />}
          </View>
        }
        renderSectionHeader={({ section }) => (
          <Caption role="heading">{section.title}</Caption>
        )}
        renderItem={({ item }) => <FactRow name={item.name} fact={item.fact} />}
      />
      <BottomBar stacked notices={<TaskNotice task={task} />}>
        <ActionButton
          primary
          disabled={busy || !plan.additions?.length}
          onPress={() =>
            run(async step =>
              onImported(await importCsv({ table, answers, step })),
            )
          }
        >
          Import
        </ActionButton>
      </BottomBar>
    </>
  );
}
