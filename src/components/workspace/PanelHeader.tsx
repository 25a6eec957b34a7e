import { useMemo, useState, type ReactNode } from 'react';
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
import { playHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { PanelTabLabel, type TabCount } from './PanelTabLabel';
import { TabStrip } from './TabStrip';

export const PANEL_HEADER_HEIGHT = 52;

/**
 * The bottom panel's tabs, which are also its drag handle. Where their names do not fit, all but
 * the current tab show an icon.
 */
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
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [namedTabsWidth, setNamedTabsWidth] = useState(0);
  const isCompact = namedTabsWidth > availableWidth;

  function listCounts(tab: PanelTab): TabCount[] {
    return (countsByTab[tab] ?? []).filter(({ count }) => count > 0);
  }

  function renderTab(tab: PanelTab): ReactNode {
    const isActive = isExpanded && tab === activeTab;
    const counts = listCounts(tab);
    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        aria-label={t(`workspace.panel.${tab}`)}
        accessibilityHint={counts.map(({ description }) => description).join(', ')}
        className="rounded-t-lg"
        onPress={() => {
          playHaptic('selection');
          showPanel(tab);
        }}
      >
        <PanelTabLabel
          tab={tab}
          counts={counts}
          isActive={isActive}
          isIconOnly={isCompact && tab !== activeTab}
        />
      </Touchable>
    );
  }

  return (
    <View
      className="flex-row items-end rounded-t-2xl border-y border-border px-1"
      style={{ height: PANEL_HEADER_HEIGHT }}
    >
      <View
        testID="panel-tabs"
        className="flex-1"
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      >
        <TabStrip
          activeKey={isExpanded ? activeTab : null}
          tabs={tabs.map((tab) => ({ key: tab, content: renderTab(tab) }))}
        />
      </View>
      {/* An invisible copy with every name, whose width does not depend on `isCompact`. */}
      <View
        aria-hidden
        testID="panel-named-tabs"
        className="pointer-events-none absolute max-w-full flex-row overflow-hidden opacity-0"
        onLayout={({ nativeEvent }) => setNamedTabsWidth(nativeEvent.layout.width)}
      >
        {tabs.map((tab) => (
          <PanelTabLabel key={tab} tab={tab} counts={listCounts(tab)} isActive={false} />
        ))}
      </View>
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
