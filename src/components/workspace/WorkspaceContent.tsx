import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Project } from '@/lib/projects/project';
import { Screen } from '../ui/Screen';
import { BottomPanel } from './BottomPanel';
import { EditorArea } from './EditorArea';
import { FileTabs } from './FileTabs';
import { Toolbar } from './Toolbar';
import { useIsShortWindow } from './useIsShortWindow';
import { WorkspaceNotices } from './WorkspaceNotices';

interface WorkspaceContentProps {
  project: Project;
  onOpenDrawer: () => void;
}

export function WorkspaceContent({ project, onOpenDrawer }: WorkspaceContentProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShort = useIsShortWindow();

  return (
    <Screen bottomInsetColor="card">
      <View className={isShort && isKeyboardVisible ? 'hidden' : ''}>
        <Toolbar
          project={project}
          tabs={isShort ? <FileTabs /> : null}
          onOpenDrawer={onOpenDrawer}
        />
      </View>
      <BottomPanel>
        {!isShort && <FileTabs className="border-b border-border" />}
        <WorkspaceNotices />
        <EditorArea onOpenDrawer={onOpenDrawer} />
      </BottomPanel>
    </Screen>
  );
}
