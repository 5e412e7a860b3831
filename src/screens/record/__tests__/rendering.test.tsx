import { screen } from '@testing-library/react-native';

import { advanceTime, openTab } from '../../../../dev/testing/interactions';
import { renderArmedApp } from '../../../../dev/testing/recordScreen';
import { rideFor } from '../../../../dev/testing/trackPhases';
import { AppText } from '../../../components/AppText';
import { LivePanel } from '../LivePanel';

describe('a new fix', () => {
  it('re-renders only the live panel', async () => {
    const { deliverPhases } = await renderArmedApp();
    await deliverPhases(rideFor(30));
    for (const tab of ['Runs', 'Stats', 'Spots', 'Friends', 'Record']) await openTab(tab);
    await advanceTime(1000);
    // An element receives a new props object whenever its parent renders.
    const propsByText = new Map(
      screen.UNSAFE_getAllByType(AppText).map((text) => [text, text.props]),
    );

    await deliverPhases(rideFor(1));

    const renderedTexts = [...propsByText.keys()].filter(
      (text) => text.props !== propsByText.get(text),
    );
    const livePanelTexts = screen.UNSAFE_getByType(LivePanel).findAllByType(AppText);
    expect(renderedTexts.length).toBeGreaterThan(0);
    expect(renderedTexts.every((text) => livePanelTexts.includes(text))).toBe(true);
  });
});
