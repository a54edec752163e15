// Shows the most severe health issue with its fix, or the welcome card on a
// first run. Fixing a permission goes on to the next missing one.

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BANNER_MESSAGES } from '../../components/healthText';
import { PermissionDialog } from '../../components/PermissionDialog';
import { WarningBanner } from '../../components/WarningBanner';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { findBlockingIssue, findMostSevereIssue } from '../../domain/health';
import { SPACING } from '../../theme/metrics';
import { getFloatingStyle } from '../../theme/surfaces';
import { WelcomeCard } from './WelcomeCard';

export function HealthBanner({
  isSheetOpen,
}: {
  isSheetOpen: boolean;
}): ReactNode {
  const { health, recentStops } = useServices();
  const { colors } = useTheme();
  const { status, promptedPermissions } = useStore(health.store);
  const hasRecentStops = useStore(recentStops.store, stops => stops.length > 0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const issue = status && findMostSevereIssue(status);
  const blockingIssue = status && findBlockingIssue(status);
  const isFirstRun =
    issue === 'locationForeground' &&
    promptedPermissions.length === 0 &&
    !hasRecentStops;

  if (isDialogOpen && !blockingIssue) setIsDialogOpen(false);
  // Start asks for a missing permission itself.
  if (!issue || (isSheetOpen && blockingIssue)) return null;

  async function handleAllowLocation(): Promise<void> {
    await health.requestPermission('locationForeground');
    setIsDialogOpen(true);
  }

  return (
    <View style={styles.container}>
      {isFirstRun ? (
        <WelcomeCard onAllowLocation={() => void handleAllowLocation()} />
      ) : (
        <WarningBanner
          icon={TriangleAlert}
          {...BANNER_MESSAGES[issue]}
          style={getFloatingStyle(colors)}
          onFix={() =>
            blockingIssue
              ? setIsDialogOpen(true)
              : void health.openSettings(issue)
          }
        />
      )}
      {isDialogOpen && blockingIssue && (
        <PermissionDialog
          issue={blockingIssue}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SPACING.l, marginTop: SPACING.xs },
});
