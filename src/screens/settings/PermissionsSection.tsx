// Each permission and system setting that affects the alarm, with its fix.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { WarningBanner } from '../../components/WarningBanner';
import { useServices } from '../../context/ServicesContext';
import { listHealthRows } from './healthRows';
import { PillButton } from './PillButton';

export function PermissionsSection(): ReactNode {
  const { health } = useServices();
  const status = useStore(health.store, state => state.status);

  return (
    <Section title="Permissions">
      {status ? (
        <Card>
          {listHealthRows(status).map(({ issue, ...row }) => (
            <Row key={row.title} {...row} tint={issue ? 'warning' : 'accent'}>
              {issue ? (
                <PillButton
                  text="Fix"
                  label={`Fix ${row.title}`}
                  onPress={() => void health.openSettings(issue)}
                />
              ) : (
                <Icon icon={CircleCheck} color="success" />
              )}
            </Row>
          ))}
        </Card>
      ) : (
        <WarningBanner
          icon={TriangleAlert}
          title="Couldn't check your permissions"
          body="Tap Fix to check again."
          onFix={() => void health.refreshStatus()}
        />
      )}
    </Section>
  );
}
