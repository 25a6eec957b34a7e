import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import DrawerLayout, {
  DrawerLockMode,
  type DrawerLayoutMethods,
} from 'react-native-gesture-handler/ReanimatedDrawerLayout';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useContainer } from '@/hooks/useContainer';
import type { Project } from '@/lib/projects/project';
import { createPanelStore } from '@/stores/panelStore';
import { applyAlpha } from '@/theme/palette';
import { BACKDROP_OPACITY } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { Explorer } from '../explorer/Explorer';
import { navigateBack } from '../ui/navigateBack';
import { DrawerLinks } from './DrawerLinks';

const MAX_CONTENT_WIDTH = 320;
const MIN_BACKDROP_WIDTH = 56;

interface WorkspaceDrawerProps {
  project: Project;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  children: ReactNode;
}

export function WorkspaceDrawer({
  project,
  isOpen,
  onOpenChange,
  children,
}: WorkspaceDrawerProps): ReactNode {
  const palette = usePalette();
  const panelStore = useContainer().get(createPanelStore);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const drawerRef = useRef<DrawerLayoutMethods>(null);
  // The explorer costs nothing until the user first asks for it.
  const [hasOpened, setHasOpened] = useState(false);
  const [isFullyOpen, setIsFullyOpen] = useState(false);
  if (isOpen && !hasOpened) setHasOpened(true);
  if (!isOpen && isFullyOpen) setIsFullyOpen(false);

  const closeDrawer = useCallback(() => onOpenChange(false), [onOpenChange]);
  useBackHandler(isOpen, closeDrawer);
  // A row's menu can start a program or tests, whose output the drawer would cover.
  useEffect(
    () =>
      panelStore.subscribe((state, previousState) => {
        if (state.showCount > previousState.showCount) closeDrawer();
      }),
    [closeDrawer, panelStore],
  );
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      drawerRef.current?.openDrawer();
    } else if (hasOpened) {
      drawerRef.current?.closeDrawer();
    }
  }, [hasOpened, isOpen]);

  // The arrow slides in over the toolbar's drawer button, where a double tap's second tap lands.
  function leaveProject(): void {
    if (isFullyOpen) navigateBack();
  }

  function renderContent(): ReactNode {
    return (
      <View
        aria-hidden={!isOpen}
        className="flex-1 border-r border-border bg-card"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
      >
        {hasOpened && (
          <Explorer
            project={project}
            isVisible={isOpen}
            onOpenFile={closeDrawer}
            onBack={leaveProject}
          />
        )}
        {hasOpened && <DrawerLinks project={project} onLeave={closeDrawer} />}
      </View>
    );
  }

  return (
    <DrawerLayout
      ref={drawerRef}
      drawerWidth={Math.min(MAX_CONTENT_WIDTH + insets.left, width - MIN_BACKDROP_WIDTH)}
      // A swipe from the edge is Android's Back. The drawer can still be swiped closed.
      drawerLockMode={DrawerLockMode.LOCKED_CLOSED}
      overlayColor={applyAlpha(palette.scrim, BACKDROP_OPACITY)}
      renderNavigationView={renderContent}
      onDrawerOpen={() => setIsFullyOpen(true)}
      onDrawerClose={closeDrawer}
    >
      {children}
    </DrawerLayout>
  );
}
