import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { FakeGradientView } from '../dev/fakes/FakeGradientView';
import { GradientViewContext, OverlayProvider } from '../src/design-system';
import { createI18n } from '../src/shared/i18n/createI18n';

/** Renders a shared element in English, without the store or navigation. */
export function renderElement(element: ReactElement): void {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <GradientViewContext value={{ GradientView: FakeGradientView }}>
        <OverlayProvider>{element}</OverlayProvider>
      </GradientViewContext>
    </I18nextProvider>,
  );
}
