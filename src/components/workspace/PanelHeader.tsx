import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import ArrowUpSLine from 'react-native-remix-icon/src/icons/ArrowUpSLine';
import { useAppStore } from '@/hooks/useAppStore';
import { useProjectRoots } from '@/hooks/useProjectRoots';
import { containsTestSource } from '@/lib/files/projectRoots';
import { createDiagnosticsStore } from '@/stores/diagnosticsStore';
import { createFilesStore } from '@/stores/filesStore';
import { createPanelStore, type PanelTab } from '@/stores/panelStore';
import { createProcessStore, selectRunningCount } from '@/stores/processStore';
import { createProjectsStore } from '@/stores/projectsStore';
import type { PaletteColor } from '@/theme/palette';
import { Badge } from '../ui/Badge';
import { playHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TabStrip } from './TabStrip';

export const PANEL_HEADER_HEIGHT = 52;

const MAX_BADGE_COUNT = 99;

interface TabCount {
  count: number;
  color: PaletteColor;
  description: string;
}

/** The bottom panel's tabs, which are also its drag handle. */
export function PanelHeader(): ReactNode {
  const { t } = useTranslation();
  const { activeTab, position, showPanel, collapsePanel } = useAppStore(
    createPanelStore,
    (state) => state,
  );
  const countsByTab = useTabCounts();
  const hasTestsTab = useHasTestSources() || activeTab === 'tests';
  const isExpanded = position !== 'collapsed';
  const tabs: PanelTab[] = hasTestsTab
    ? ['problems', 'run', 'tests', 'find']
    : ['problems', 'run', 'find'];

  function renderTab(tab: PanelTab): ReactNode {
    const isActive = isExpanded && tab === activeTab;
    const counts = (countsByTab[tab] ?? []).filter(({ count }) => count > 0);
    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        aria-label={t(`workspace.panel.${tab}`)}
        accessibilityHint={counts.map(({ description }) => description).join(', ')}
        className="h-11 flex-row items-center gap-1.5 rounded-t-lg px-2.5"
        onPress={() => {
          playHaptic('selection');
          showPanel(tab);
        }}
      >
        <Text variant={isActive ? 'label' : 'body'} color={isActive ? 'foreground' : 'muted'}>
          {t(`workspace.panel.${tab}`)}
        </Text>
        {counts.map(({ count, color }) => (
          <Badge
            key={color}
            color={color}
            label={count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count)}
          />
        ))}
      </Touchable>
    );
  }

  return (
    <View
      className="flex-row items-end rounded-t-2xl border-y border-border px-1"
      style={{ height: PANEL_HEADER_HEIGHT }}
    >
      <TabStrip
        className="flex-1"
        activeKey={isExpanded ? activeTab : null}
        tabs={tabs.map((tab) => ({ key: tab, content: renderTab(tab) }))}
      />
      <IconButton
        icon={isExpanded ? ArrowDownSLine : ArrowUpSLine}
        label={isExpanded ? t('workspace.panel.collapse') : t('workspace.panel.expand')}
        onPress={isExpanded ? collapsePanel : () => showPanel(activeTab)}
      />
      <View className="pointer-events-none absolute inset-x-0 top-1.5 items-center">
        <View className="h-1 w-9 rounded-full bg-muted opacity-60" />
      </View>
    </View>
  );
}

function useHasTestSources(): boolean {
  const roots = useProjectRoots();
  const files = useAppStore(createFilesStore, (state) => state.files);
  return useMemo(() => containsTestSource(roots, [...(files?.keys() ?? [])]), [files, roots]);
}

function useTabCounts(): Partial<Record<PanelTab, TabCount[]>> {
  const { t } = useTranslation();
  const projectId = useAppStore(createProjectsStore, (state) => state.activeProjectId ?? undefined);
  const errorCount = useAppStore(createDiagnosticsStore, (state) => state.errorCount);
  const warningCount = useAppStore(createDiagnosticsStore, (state) => state.warningCount);
  const runningCount = useAppStore(createProcessStore, (state) =>
    selectRunningCount(state, projectId),
  );
  return {
    problems: [
      {
        count: errorCount,
        color: 'error',
        description: t('workspace.panel.errorCount', { count: errorCount }),
      },
      {
        count: warningCount,
        color: 'warning',
        description: t('workspace.panel.warningCount', { count: warningCount }),
      },
    ],
    run: [
      {
        count: runningCount,
        color: 'success',
        description: t('workspace.runningCount', { count: runningCount }),
      },
    ],
  };
}
