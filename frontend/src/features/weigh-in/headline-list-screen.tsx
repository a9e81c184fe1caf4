import { useState } from 'react';
import { Pressable } from 'react-native';

import type { Direction, Scale, ScaleBlock, ScaleGroup } from '@/generated';
import {
  ChipRow,
  LEAN_STYLES,
  ListCell,
  QueryView,
  Row,
  Screen,
  SkeletonRows,
  StackHeader,
} from '@/components/ui';
import { openHeadline, useRouteSymbol } from '@/lib/navigation';
import { formatCount } from '@/lib/number-format';
import { getTranslucentColor } from '@/theme/tokens';

import { BlockList } from './block-list';
import { DIRECTIONS, useHeadlineListFilter } from './headline-list-route';
import { HeadlineSummary } from './headline-summary';
import { useScale } from './queries';
import { sumShares } from './scale-layout';
import { countHeadlines, summarizeGroups } from './scale-text';

/** The height that a driver's blocks share, before each grows to fit its title. */
const DRIVER_STACK_HEIGHT = 480;
/** A lighter driver does not fill the stack, so that its few blocks are not oversized. */
const MIN_STACK_SHARE = 0.25;
const DRIVER_BLOCK_OPACITY = 0.12;

export function HeadlineListScreen() {
  const symbol = useRouteSymbol();
  const { direction, driverLabels } = useHeadlineListFilter();
  const query = useScale(symbol);
  const groups = (query.data?.groups ?? []).filter(
    (group) => group.direction === direction && driverLabels.includes(group.driverLabel),
  );
  const header =
    groups.length > 0 ? (
      <DriverHeader symbol={symbol} groups={groups} />
    ) : (
      <StackHeader title="Headlines" subtitle={`${query.data?.name ?? symbol} · heaviest first`} />
    );
  return (
    <Screen isScrollable={false} header={header}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={7} />}>
        {(scale) =>
          driverLabels.length > 0 ? (
            <BlockList
              symbol={scale.symbol}
              filter={{ direction, driverLabel: driverLabels }}
              renderBlock={(block) => (
                <DriverBlock block={block} symbol={scale.symbol} groupShare={sumShares(groups)} />
              )}
            />
          ) : (
            <AllHeadlines scale={scale} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function DriverHeader({ symbol, groups }: { symbol: string; groups: ScaleGroup[] }) {
  const { name, share, headlineCount } = summarizeGroups(groups);
  const side = LEAN_STYLES[groups[0].direction].label.toLowerCase();
  const count = formatCount(headlineCount, `${side} headline`);
  return <StackHeader title={name} subtitle={`${symbol} · ${count} · ${share}`} />;
}

type DriverBlockProps = { block: ScaleBlock; symbol: string; groupShare: number };

function DriverBlock({ block, symbol, groupShare }: DriverBlockProps) {
  const { tone } = LEAN_STYLES[block.direction];
  return (
    <Pressable
      role="button"
      className="mb-1 flex-row items-center rounded-lg px-3.5 py-2.5 active:opacity-70"
      style={{
        minHeight:
          (block.weightShare / Math.max(groupShare, MIN_STACK_SHARE)) * DRIVER_STACK_HEIGHT,
        backgroundColor: getTranslucentColor(tone, DRIVER_BLOCK_OPACITY),
      }}
      onPress={() => openHeadline(block.headlineId, symbol)}
    >
      <HeadlineSummary block={block} />
    </Pressable>
  );
}

function AllHeadlines({ scale: { symbol, groups } }: { scale: Scale }) {
  const [direction, setDirection] = useState<Direction | null>(null);
  const options = [null, ...DIRECTIONS].map((value) => {
    const matches = groups.filter((group) => value === null || group.direction === value);
    return {
      value,
      label: `${value ? LEAN_STYLES[value].label : 'All'} ${countHeadlines(matches)}`,
    };
  });
  return (
    <>
      <ChipRow label="Direction" options={options} value={direction} onChange={setDirection} />
      <BlockList
        key={direction}
        symbol={symbol}
        filter={{ direction }}
        renderBlock={(block, position) => (
          <ListCell {...position}>
            <Row onPress={() => openHeadline(block.headlineId, symbol)}>
              <HeadlineSummary block={block} />
            </Row>
          </ListCell>
        )}
      />
    </>
  );
}
