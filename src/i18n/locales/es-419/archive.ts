import type { archive as english } from '../en/archive';

export const archive: typeof english = {
  import: {
    title: 'Importar ZIP',
    reading: 'Leyendo el ZIP…',
    nameTitle: 'Ponle nombre al proyecto',
    nameTaken: 'Ya tienes un proyecto llamado {{name}}.',
    confirm: 'Importar',
    failed: 'No se importó el ZIP',
    chooseFile: 'Elegir archivo',
  },
  export: {
    title: 'Exportar ZIP',
    pending: 'Exportando {{name}}…',
    done_one: 'Se guardó {{fileName}} con {{count}} archivo',
    done_other: 'Se guardó {{fileName}} con {{count, number}} archivos',
  },
  errors: {
    ARCHIVE_COPY_FAILED: 'No se pudo copiar el ZIP. Prueba con otra ubicación.',
    ARCHIVE_DUPLICATE_ENTRY: 'Este ZIP tiene dos entradas llamadas {{name}}.',
    ARCHIVE_EMPTY: 'Este ZIP no tiene archivos.',
    ARCHIVE_INVALID: 'Este archivo está dañado o no es un ZIP. Vuelve a descargarlo.',
    ARCHIVE_NAME_ENCODING:
      'El nombre {{name}} usa una codificación desconocida. Vuelve a crear el ZIP con nombres en UTF-8.',
    ARCHIVE_TOO_LARGE:
      'Un ZIP puede contener como máximo {{maxMegabytes, number}} MB y {{maxEntryCount, number}} archivos.',
    ARCHIVE_UNSAFE_ENTRY: 'Este ZIP escribiría {{name}} fuera del proyecto.',
    ARCHIVE_UNSUPPORTED:
      'Este ZIP tiene contraseña o un método de compresión poco común. Vuelve a crearlo sin contraseña y con la compresión estándar.',
  },
};
