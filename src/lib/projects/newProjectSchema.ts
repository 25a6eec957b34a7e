import { z } from 'zod';
import {
  normalizeName,
  validateClassName,
  validatePackageName,
  validateProjectName,
  type NameErrorCode,
} from './names';
import { BUILD_TYPES } from './project';
import type { ProjectTemplate } from './templates';

function createNameSchema(
  validate: (name: string) => NameErrorCode | null,
): z.ZodType<string, string> {
  return z
    .string()
    .overwrite(normalizeName)
    .superRefine((name, context) => {
      const errorCode = validate(name);
      if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
    });
}

/** Returns the schema of the New project form. Its messages are error codes. */
export function createNewProjectSchema(
  existingNames: string[],
): z.ZodType<ProjectTemplate, ProjectTemplate> {
  return z.object({
    name: createNameSchema((name) => validateProjectName(name, existingNames)),
    buildType: z.enum(BUILD_TYPES),
    basePackage: createNameSchema((name) => (name === '' ? null : validatePackageName(name))),
    mainClassName: createNameSchema(validateClassName),
  });
}
