import { render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '../ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

function FailingComponent(): never {
  throw RENDER_ERROR;
}

describe('ErrorBoundary', () => {
  it('reports a render error and offers Retry', async () => {
    const crashReporter = { reportError: jest.fn() };
    jest.spyOn(console, 'error').mockImplementation();

    render(
      <ErrorBoundary crashReporter={crashReporter}>
        <FailingComponent />
      </ErrorBoundary>,
    );

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
  });
});
