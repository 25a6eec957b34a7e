import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFileName, getParentPath } from '@/lib/paths';
import { normalizeName } from '@/lib/projects/names';
import {
  getMainClass,
  getMainSourcePath,
  renderBuildFiles,
  type ProjectTemplate,
} from '@/lib/projects/templates';
import { Text, TextSpan } from '../ui/Text';

/** Lists the files that the form's current values would create. */
export function LayoutPreview({ control }: { control: Control<ProjectTemplate> }): ReactNode {
  const { t } = useTranslation();
  const template = useWatch({
    control,
    compute: (values: ProjectTemplate) => ({
      buildType: values.buildType,
      name: normalizeName(values.name),
      basePackage: normalizeName(values.basePackage),
      mainClassName: normalizeName(values.mainClassName),
    }),
  });
  const mainSourcePath = getMainSourcePath(template.buildType, getMainClass(template));

  return (
    <View className="rounded-xl border border-border bg-card p-4">
      <Text variant="code" color="muted">
        {template.name || t('projects.form.unnamedProject')}/
      </Text>
      <View className="pl-4">
        {renderBuildFiles(template).map(({ path }) => (
          <Text key={path} variant="code" color="muted">
            {path}
          </Text>
        ))}
        <Text variant="code" color="muted">
          {getParentPath(mainSourcePath)}/
          <TextSpan color="foreground">{getFileName(mainSourcePath)}</TextSpan>
        </Text>
      </View>
    </View>
  );
}
