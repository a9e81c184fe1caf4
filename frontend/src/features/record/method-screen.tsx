import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Card,
  Disclaimer,
  Icon,
  ListCard,
  Row,
  Screen,
  SectionLabel,
  StackHeader,
  Text,
} from '@/components/ui';

import { RESULT_STYLES } from './record-presenter';

const RESULT_RULES = [
  { result: 'hit', rule: 'The price moved the way the read pointed, by more than 0.1%.' },
  { result: 'miss', rule: 'The price moved the other way, by more than 0.1%.' },
  { result: 'flat', rule: 'The price moved 0.1% or less, either way.' },
] as const;

const SECTIONS = {
  'Reading the figures': {
    'Hit rate': 'Hits as a share of hits and misses. Flats are counted beside it, not in it.',
    'Likely range':
      'Where the true rate probably lies, given how many reads there are (a 95% Wilson interval). Reads on related markets tend to move together, so the real uncertainty is somewhat wider.',
    'Always bullish':
      'What calling every one of the same reads bullish would have scored. In a rising market that alone can beat 50%.',
    'Average move':
      "The average 24-hour move in the read's direction, flats included. Spreads and fees are not.",
    'Too few to judge': 'With fewer than 30 hits and misses, a rate is mostly luck.',
    Pending:
      'Reads under 24 hours old, and older ones still waiting for a price. None is ever dropped.',
  },
  'Special cases': {
    'Closed markets':
      'If the market was closed at posting or 24 hours later, its last price is used. Nobody could trade at that price, so these reads are marked and have their own subtotal.',
    'Missing prices':
      'If prices were down at either moment, the read waits until the gap is filled.',
    'Stock splits': "Prices are adjusted, so a split doesn't count as a move.",
    'Repeated and superseded reads':
      'They are graded like any other. Repeats have their own subtotal.',
  },
  'Checking it yourself': {
    'Nothing is edited': 'Once a grade is stored, the database refuses to change or delete it.',
    'The evidence is public':
      "Open any read to see both prices and the headlines behind it, or export a desk's record as a CSV file.",
  },
};

export function MethodScreen() {
  return (
    <Screen header={<StackHeader title="How reads are graded" />}>
      <Card accentTone="accent" className="mt-1 gap-1.5">
        <Text variant="heading">One question, asked of every strong read</Text>
        <Text tone="muted">
          A strong read posts when the news on a market turns clearly bullish or bearish. Heft notes
          the price at that moment and looks again exactly 24 hours later: which way did it go?
        </Text>
      </Card>
      <SectionLabel>The three results</SectionLabel>
      <ListCard>
        {RESULT_RULES.map(({ result, rule }) => (
          <Definition key={result} term={RESULT_STYLES[result].label} text={rule}>
            <Icon name={RESULT_STYLES[result].icon} tone={RESULT_STYLES[result].tone} />
          </Definition>
        ))}
      </ListCard>
      {Object.entries(SECTIONS).map(([title, definitions]) => (
        <View key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListCard>
            {Object.entries(definitions).map(([term, text]) => (
              <Definition key={term} term={term} text={text} />
            ))}
          </ListCard>
        </View>
      ))}
      <Disclaimer note="Heft weighs news and reports what followed. It promises no hit rate." />
    </Screen>
  );
}

type DefinitionProps = { term: string; text: string; children?: ReactNode };

function Definition({ term, text, children: icon }: DefinitionProps) {
  return (
    <Row accessible>
      {icon}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{term}</Text>
        <Text tone="muted">{text}</Text>
      </View>
    </Row>
  );
}
