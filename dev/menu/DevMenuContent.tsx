import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/design/Button';
import { Chip } from '@/design/Chip';
import { GroupHeading } from '@/design/Heading';
import { ItemRow } from '@/design/ItemRow';
import { Column, Row } from '@/design/Layout';
import type { DevServices } from '../DevServices';
import { readFakeSettings } from './fakeSettings';
import { listCommandGroups } from './menuCommands';

interface DevMenuContentProps {
  services: DevServices;
  onClose: () => void;
  onRelaunch: () => void;
}

/** Mounts each time the menu opens, and reads the fakes then. */
export function DevMenuContent({
  services,
  onClose,
  onRelaunch,
}: DevMenuContentProps): ReactElement {
  const [settings, setSettings] = useState(() => readFakeSettings(services));
  const [pendingRequests] = useState(() => services.notifications.listPending());

  return (
    <>
      {listCommandGroups(services).map(({ title, commands, requiresRelaunch }) => (
        <MenuGroup key={title} title={title}>
          {Object.entries(commands).map(([label, runCommand]) => (
            <Button
              key={label}
              label={label}
              variant="secondary"
              size="small"
              onPress={() => {
                runCommand();
                if (requiresRelaunch) onRelaunch();
                else onClose();
              }}
            />
          ))}
        </MenuGroup>
      ))}
      {settings.map(({ title, options }) => (
        <MenuGroup key={title} title={title}>
          {options.map(({ label, isSelected, select }) => (
            <Chip
              key={label}
              label={label}
              background="field"
              isSelected={isSelected}
              onPress={() => {
                select();
                setSettings(readFakeSettings(services));
              }}
            />
          ))}
        </MenuGroup>
      ))}
      <Column gap="none">
        <GroupHeading title={`Pending notifications: ${pendingRequests.length}`} />
        {pendingRequests.map(({ identifier, fireAt, title, body }) => (
          <ItemRow
            key={identifier}
            title={fireAt.toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' })}
            subtitle={`${title}\n${body}`}
            detail="Tap"
            onPress={() => {
              onClose();
              services.notifications.tap(identifier);
            }}
          />
        ))}
      </Column>
    </>
  );
}

function MenuGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <GroupHeading title={title} />
      <Row gap="sm" wrap>
        {children}
      </Row>
    </Column>
  );
}
