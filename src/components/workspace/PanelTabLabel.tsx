import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import FlaskLine from 'react-native-remix-icon/src/icons/FlaskLine';
import SearchLine from 'react-native-remix-icon/src/icons/SearchLine';
import TerminalBoxLine from 'react-native-remix-icon/src/icons/TerminalBoxLine';
import type { PanelTab } from '@/stores/panelStore';
import type { PaletteColor } from '@/theme/palette';
import { Badge } from '../ui/Badge';
import { Icon, type IconComponent } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<PanelTab, IconComponent> = {
  problems: ErrorWarningLine,
  run: TerminalBoxLine,
  tests: FlaskLine,
  find: SearchLine,
};

export interface TabCount {
  count: number;
  color: PaletteColor;
  description: string;
}

interface PanelTabLabelProps {
  tab: PanelTab;
  counts: TabCount[];
  isActive: boolean;
  /** Replaces the tab's name with its icon. */
  isIconOnly?: boolean;
}

export function PanelTabLabel({
  tab,
  counts,
  isActive,
  isIconOnly = false,
}: PanelTabLabelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="h-11 min-w-11 flex-row items-center justify-center gap-1.5 px-2.5">
      {isIconOnly ? (
        <Icon icon={TAB_ICONS[tab]} />
      ) : (
        <Text variant={isActive ? 'label' : 'body'} color={isActive ? 'foreground' : 'muted'}>
          {t(`workspace.panel.${tab}`)}
        </Text>
      )}
      {counts.map(({ count, color }) => (
        <Badge
          key={color}
          color={color}
          label={count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count)}
        />
      ))}
    </View>
  );
}
