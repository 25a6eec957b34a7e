import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CloseCircleLine from 'react-native-remix-icon/src/icons/CloseCircleLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import ContractLeftRightLine from 'react-native-remix-icon/src/icons/ContractLeftRightLine';
import LockLine from 'react-native-remix-icon/src/icons/LockLine';
import { useAppStore } from '@/hooks/useAppStore';
import { getFileName, getParentPath, joinPath } from '@/lib/paths';
import type { Tab } from '@/stores/documents/documentsState';
import { createDocumentsStore } from '@/stores/documentsStore';
import { playHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Menu } from '../ui/Menu';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';
import { showErrorToast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';
import { TabStrip } from './TabStrip';

export function FileTabs({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const tabs = useAppStore(createDocumentsStore, (state) => state.tabs);
  const activePath = useAppStore(createDocumentsStore, (state) => state.activePath);
  const closeTab = useAppStore(createDocumentsStore, (state) => state.closeTab);
  const [menuTab, setMenuTab] = useState<Tab | null>(null);
  if (tabs.length === 0) return null;

  function closeTabs(closedTabs: Tab[]): void {
    Promise.all(closedTabs.map(({ path }) => closeTab(path))).catch(showErrorToast);
  }

  return (
    <>
      <TabStrip
        label={t('workspace.tabs.label')}
        className={className}
        activeKey={activePath}
        tabs={tabs.map((tab) => ({
          key: tab.path,
          content: (
            <FileTab
              tab={tab}
              isActive={tab.path === activePath}
              showsDirectory={
                !tab.isLibrarySource &&
                tabs.some((other) => other !== tab && other.title === tab.title)
              }
              onClose={() => closeTabs([tab])}
              onLongPress={() => setMenuTab(tab)}
            />
          ),
        }))}
      />
      {menuTab && (
        <Menu
          title={menuTab.isLibrarySource ? menuTab.title : menuTab.path}
          onDismiss={() => setMenuTab(null)}
          items={[
            {
              label: t('workspace.tabs.close'),
              icon: CloseLine,
              onPress: () => closeTabs([menuTab]),
            },
            {
              label: t('workspace.tabs.closeOthers'),
              icon: ContractLeftRightLine,
              disabled: tabs.length === 1,
              onPress: () => closeTabs(tabs.filter(({ path }) => path !== menuTab.path)),
            },
            {
              label: t('workspace.tabs.closeAll'),
              icon: CloseCircleLine,
              onPress: () => closeTabs(tabs),
            },
          ]}
        />
      )}
    </>
  );
}

interface FileTabProps {
  tab: Tab;
  isActive: boolean;
  /** Tells the tab apart from another one of the same name. */
  showsDirectory: boolean;
  onClose: () => void;
  onLongPress: () => void;
}

const CLOSE_HIT_SLOP = { left: 8 };

function FileTab({ tab, isActive, showsDirectory, onClose, onLongPress }: FileTabProps): ReactNode {
  const { t } = useTranslation();
  const openFile = useAppStore(createDocumentsStore, (state) => state.openFile);
  const { path, title, dirty } = tab;

  function handlePress(): void {
    playHaptic('selection');
    void openFile(path);
  }

  return (
    <>
      <Touchable
        role="tab"
        aria-selected={isActive}
        aria-label={dirty ? t('workspace.tabs.unsaved', { name: title }) : title}
        className={`min-h-11 min-w-11 flex-row items-center gap-2 pl-3.5 ${isActive ? '' : 'pr-3.5'}`}
        onPress={handlePress}
        onLongPress={onLongPress}
      >
        {(tab.isLibrarySource || tab.encoding !== 'utf-8') && <Icon icon={LockLine} size={14} />}
        <Text
          variant="caption"
          color={isActive ? 'foreground' : 'muted'}
          numberOfLines={1}
          ellipsizeMode="middle"
          className={`max-w-56 ${isActive ? 'font-sans-medium' : ''}`}
        >
          {showsDirectory ? joinPath(getFileName(getParentPath(path)), title) : title}
        </Text>
        {dirty && !isActive && <StatusDot color="primary" />}
      </Touchable>
      {isActive && (
        <Touchable
          aria-label={t('workspace.tabs.closeNamed', { name: title })}
          hitSlop={CLOSE_HIT_SLOP}
          className="w-9 items-center justify-center pr-1"
          onPress={onClose}
        >
          {dirty ? <StatusDot color="primary" /> : <Icon icon={CloseLine} size={16} />}
        </Touchable>
      )}
    </>
  );
}
