import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakePlatform, SystemEvent } from '../fakes/fakePlatform';
import { ControlGroup, PANEL_COLORS, PanelText } from '../playback/controls';

const VISIBLE_EVENT_TYPES: SystemEvent['type'][] = ['share', 'mail', 'openSettings'];

/** Shows the last system screen that the app opened: share sheet, mail composer or settings. */
export function SystemOutput({ platform }: { platform: FakePlatform }): ReactElement | null {
  const event = useStore(platform.eventStore, ({ events }) =>
    events.findLast(({ type }) => VISIBLE_EVENT_TYPES.includes(type)),
  );

  switch (event?.type) {
    case 'share': {
      const isImage = event.mimeType === 'image/png';
      const fileName = isImage ? 'run.png' : decodeURIComponent(new URL(event.uri).hash.slice(1));
      return (
        <ControlGroup title="Share sheet">
          <a href={event.uri} download={fileName} style={{ color: PANEL_COLORS.text }}>
            {isImage ? (
              <img src={event.uri} alt={fileName} width={120} />
            ) : (
              <PanelText>{fileName}</PanelText>
            )}
          </a>
        </ControlGroup>
      );
    }
    case 'mail':
      return (
        <ControlGroup title="Mail composer">
          <PanelText>{`${event.subject}\n\n${event.body}`}</PanelText>
        </ControlGroup>
      );
    case 'openSettings':
      return (
        <ControlGroup title="System settings">
          <PanelText>The app opened the {event.page} settings.</PanelText>
        </ControlGroup>
      );
    default:
      return null;
  }
}
