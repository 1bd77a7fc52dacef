import { Profiler, type ComponentType } from 'react';

const { Touchable: ActualTouchable } = jest.requireActual('@/components/touchable');

const renderedLabels = new Set<string>();

/** Wraps `Component` in React's Profiler, which reports its renders to `listRenderedRows`. */
export function profileComponent<Props extends object>(
  Component: ComponentType<Props>,
  getLabel: (props: Props) => string,
) {
  return function ProfiledComponent(props: Props) {
    return (
      <Profiler id={getLabel(props)} onRender={(label) => renderedLabels.add(label)}>
        <Component {...props} />
      </Profiler>
    );
  };
}

/**
 * `Touchable` under React's Profiler. Every row is one, so a test counts the renders of rows with
 * `jest.mock('@/components/touchable', () => jest.requireActual('@/testing/profiled-touchable'))`.
 */
export const Touchable = profileComponent<{ accessibilityLabel: string }>(
  ActualTouchable,
  (props) => props.accessibilityLabel,
);

/** Runs `action`, and returns the matching part of each label whose control rendered anything. */
export async function listRenderedRows(pattern: RegExp, action: () => Promise<unknown>) {
  renderedLabels.clear();
  await action();
  return [...renderedLabels].flatMap((label) => pattern.exec(label)?.[0] ?? []);
}
