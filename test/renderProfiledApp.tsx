import { act, render, screen } from '@testing-library/react-native';
import { Profiler, type ComponentType } from 'react';
import { Text } from 'react-native';
import { App } from '../src/App';
import { settingsChanged } from '../src/shared/redux/settings/settingsSlice';
import type { TestPhone } from './TestPhone';

export interface RenderProfiler {
  /** Runs `action`, and returns each text of the profiled screen once for every commit that rendered it. */
  listRenderedTexts: (action: () => Promise<unknown>) => Promise<string[]>;
}

const CURRENCY_SIGN = '\u00a0₫';

/** The fake server and storage answer in microtasks, so one macrotask completes a sync cycle. */
function flushPendingWork(): Promise<void> {
  return act(() => new Promise<void>(resolve => setImmediate(resolve)));
}

/** Like `renderApp`, and observes the renders inside `profiledScreen`. */
export async function renderProfiledApp<Props>(
  phone: TestPhone,
  profiledScreen: ComponentType<Props>,
): Promise<RenderProfiler> {
  // React gives an element a new props object only when its parent renders, so identity detects a render.
  const seenProps = new WeakSet<object>();
  let renderedTexts: string[] | undefined;

  function listNewTexts(): string[] {
    const elements = screen.UNSAFE_getByType(profiledScreen).findAllByType(Text);
    const newProps = elements.map(element => element.props).filter(props => !seenProps.has(props));
    newProps.forEach(props => seenProps.add(props));
    return newProps.map(props => String([props.children].flat()[0])).filter(text => text !== CURRENCY_SIGN);
  }

  phone.dispatch(settingsChanged({ language: 'en' }));
  render(
    <Profiler id="app" onRender={() => renderedTexts?.push(...listNewTexts())}>
      <App dependencies={phone.dependencies} />
    </Profiler>,
  );
  await screen.findAllByRole('heading');

  return {
    async listRenderedTexts(action) {
      await flushPendingWork();
      listNewTexts();
      const texts: string[] = [];
      renderedTexts = texts;
      await action();
      await flushPendingWork();
      renderedTexts = undefined;
      return texts;
    },
  };
}

/** Starts a sync cycle of the running app, as a change on another phone does. */
export function emitChangeHint(phone: TestPhone): Promise<void> {
  return act(() => Promise.resolve(phone.dependencies.pushGateway.emitMessage({ type: 'changed', collections: [] })));
}
