import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FolderSettingsLine from 'react-native-remix-icon/src/icons/FolderSettingsLine';
import PlayList2Line from 'react-native-remix-icon/src/icons/PlayList2Line';
import PulseLine from 'react-native-remix-icon/src/icons/PulseLine';
import StackLine from 'react-native-remix-icon/src/icons/StackLine';
import TerminalBoxLine from 'react-native-remix-icon/src/icons/TerminalBoxLine';
import { useAppStore } from '@/hooks/useAppStore';
import { canChangeBuildRoot } from '@/lib/build/modelQueries';
import type { Project } from '@/lib/projects/project';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createProcessStore, selectRunningCount } from '@/stores/processStore';
import { ChangeBuildRootDialog } from '../dependencies/ChangeBuildRootDialog';
import { MavenGoalsDialog } from '../dependencies/MavenGoalsDialog';
import { Badge } from '../ui/Badge';
import { Icon, type IconComponent } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsShortWindow } from './useIsShortWindow';

interface DrawerLinksProps {
  project: Project;
  onLeave: () => void;
}

/** The rows below the explorer, which lead to the project's other tools. */
export function DrawerLinks({ project, onLeave }: DrawerLinksProps): ReactNode {
  const { t } = useTranslation();
  const model = useAppStore(createBuildModelStore, (state) => state.model);
  const dependencyCount = model?.dependencies.length ?? 0;
  const runningCount = useAppStore(createProcessStore, (state) => selectRunningCount(state));
  const [isChoosingGoal, setIsChoosingGoal] = useState(false);
  const [isChoosingBuildRoot, setIsChoosingBuildRoot] = useState(false);

  function openScreen(href: Href): void {
    onLeave();
    router.navigate(href);
  }

  return (
    <View
      className={`border-t border-border px-2 ${useIsShortWindow() ? 'flex-row justify-around' : 'py-2'}`}
    >
      {project.buildType !== 'plain' && (
        <DrawerLink
          icon={StackLine}
          label={t('workspace.links.dependencies')}
          onPress={() => openScreen('/dependencies')}
        >
          {dependencyCount > 0 && (
            <Text variant="caption" color="muted">
              {dependencyCount}
            </Text>
          )}
        </DrawerLink>
      )}
      {project.buildType === 'maven' && (
        <>
          <DrawerLink
            icon={PlayList2Line}
            label={t('build.goals.title')}
            onPress={() => setIsChoosingGoal(true)}
          />
          <MavenGoalsDialog
            visible={isChoosingGoal}
            onDismiss={() => setIsChoosingGoal(false)}
            onStart={onLeave}
          />
        </>
      )}
      {model && canChangeBuildRoot(project, model) && (
        <DrawerLink
          icon={FolderSettingsLine}
          label={t('build.root.change')}
          onPress={() => setIsChoosingBuildRoot(true)}
        >
          <Text variant="codeCaption" color="muted" numberOfLines={1} className="max-w-24">
            {project.buildRoot}
          </Text>
        </DrawerLink>
      )}
      {isChoosingBuildRoot && (
        <ChangeBuildRootDialog project={project} onDismiss={() => setIsChoosingBuildRoot(false)} />
      )}
      <DrawerLink
        icon={PulseLine}
        label={t('workspace.links.processes')}
        onPress={() => openScreen('/processes')}
      >
        {runningCount > 0 && (
          <Badge color="success" label={t('workspace.runningCount', { count: runningCount })} />
        )}
      </DrawerLink>
      <DrawerLink
        icon={TerminalBoxLine}
        label={t('workspace.links.jshell')}
        onPress={() => openScreen('/jshell')}
      />
    </View>
  );
}

interface DrawerLinkProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  children?: ReactNode;
}

function DrawerLink({ icon, label, onPress, children }: DrawerLinkProps): ReactNode {
  if (useIsShortWindow()) return <IconButton icon={icon} label={label} onPress={onPress} />;
  return (
    <Touchable
      aria-label={label}
      className="min-h-11 flex-row items-center gap-2.5 rounded-lg px-3"
      onPress={onPress}
    >
      <Icon icon={icon} size={18} />
      <Text numberOfLines={1} className="flex-1">
        {label}
      </Text>
      {children}
    </Touchable>
  );
}
