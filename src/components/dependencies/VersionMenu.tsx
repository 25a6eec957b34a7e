import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findLatestStableVersion, isPrerelease } from '@/lib/build/coordinates';
import { Menu } from '../ui/Menu';

/** Some libraries publish daily. An older version can be typed with the coordinates. */
const MAX_VERSION_COUNT = 100;

interface VersionMenuProps {
  /** Highest first. */
  versions: string[];
  selectedVersion: string;
  onSelect: (version: string) => void;
  onDismiss: () => void;
}

export function VersionMenu({
  versions,
  selectedVersion,
  onSelect,
  onDismiss,
}: VersionMenuProps): ReactNode {
  const { t } = useTranslation();
  const latestVersion = findLatestStableVersion(versions);

  function describeVersion(version: string): string | undefined {
    if (isPrerelease(version)) return t('dependencies.prerelease');
    return version === latestVersion ? t('dependencies.latestStable') : undefined;
  }

  return (
    <Menu
      title={t('dependencies.version')}
      onDismiss={onDismiss}
      items={versions.slice(0, MAX_VERSION_COUNT).map((version) => ({
        label: version,
        description: describeVersion(version),
        isSelected: version === selectedVersion,
        onPress: () => onSelect(version),
      }))}
    />
  );
}
