import { colorAt, formatNumber, LIMITS } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipChooser } from '@/components/ui/ChipChooser';
import { ConfirmAction, type Question } from '@/components/ui/ConfirmAction';
import { Row } from '@/components/ui/Row';
import { useQuickScore } from '@/hooks/toolbox/useQuickScore';

import { CounterCard } from './CounterCard';

const STEPS = [1, 5, 10, 100].map((value) => ({ value, label: String(value) }));

export function QuickScoreTool(): ReactElement {
  const { counters, step, rename, add, remove, reset } = useQuickScore();
  const [stepSize, setStepSize] = useState(1);
  const [question, setQuestion] = useState<Question>();

  function askToRemove(index: number, value: number): void {
    if (value === 0) return remove(index);
    const message = `Its score of ${formatNumber(value)} will be lost.`;
    setQuestion({ title: 'Remove this counter?', message, confirmLabel: 'Remove', act: () => remove(index) });
  }

  function askToReset(): void {
    setQuestion({
      title: 'Reset the scores?',
      message: 'Every counter goes back to 0.',
      confirmLabel: 'Reset',
      act: reset,
    });
  }

  return (
    <>
      {counters.map(({ name, value }, index) => (
        <CounterCard
          key={index}
          standIn={`Player ${index + 1}`}
          name={name}
          value={value}
          color={colorAt(index)}
          onStep={(direction) => step(index, direction * stepSize)}
          onRename={(typed) => rename(index, typed)}
          onRemove={counters.length > 1 ? () => askToRemove(index, value) : undefined}
        />
      ))}
      <Card>
        <ChipChooser label="Points a tap" options={STEPS} value={stepSize} onChange={setStepSize} />
        <Row wrap>
          <Button
            grow
            compact
            icon="add"
            label="Add counter"
            disabled={counters.length >= LIMITS.columns}
            onPress={add}
          />
          <Button
            grow
            compact
            icon="refresh"
            label="Reset scores"
            disabled={counters.every(({ value }) => value === 0)}
            onPress={askToReset}
          />
        </Row>
      </Card>
      {question && <ConfirmAction destructive {...question} onClose={() => setQuestion(undefined)} />}
    </>
  );
}
