import { Profiler } from 'react';

const { Touchable: ActualTouchable } = jest.requireActual('@/components/touchable');

const renderedLabels = new Set<string>();

/**
 * `Touchable` under React's Profiler. Every row is one, so a test counts the renders of rows with
 * `jest.mock('@/components/touchable', () => jest.requireActual('@/testing/profiled-touchable'))`.
 */
export function Touchable(props: { accessibilityLabel: string }) {
  return (
    <Profiler id={props.accessibilityLabel} onRender={(label) => renderedLabels.add(label)}>
      <ActualTouchable {...props} />
    </Profiler>
  );
}

/** Runs `action`, and returns the matching part of each label whose control rendered anything. */
export async function listRenderedRows(pattern: RegExp, action: () => Promise<unknown>) {
  renderedLabels.clear();
  await action();
  return [...renderedLabels].flatMap((label) => pattern.exec(label)?.[0] ?? []);
}
