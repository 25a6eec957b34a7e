/** Templates by diagnostic code. `{0}` is the first argument, as in javac's compiler.properties. */
export const javacMessages: Partial<Record<string, string>> = {
  // Syntax
  'compiler.err.expected': 'se esperaba {0}',
  'compiler.err.expected2': 'se esperaba {0} o {1}',
  'compiler.err.expected3': 'se esperaba {0}, {1} o {2}',
  'compiler.err.expected4': 'se esperaba {0}, {1}, {2} o {3}',
  'compiler.err.dot.class.expected': "se esperaba '.class'",
  'compiler.err.premature.eof': 'el código termina antes de lo esperado',
  'compiler.err.illegal.char': "carácter no permitido: '{0}'",
  'compiler.err.illegal.esc.char': 'secuencia de escape no válida',
  'compiler.err.illegal.start.of.expr': 'inicio de expresión no válido',
  'compiler.err.illegal.start.of.type': 'inicio de tipo no válido',
  'compiler.err.illegal.start.of.stmt': 'inicio de sentencia no válido',
  'compiler.err.not.stmt': 'no es una sentencia',
  'compiler.err.unclosed.str.lit': 'cadena sin cerrar',
  'compiler.err.unclosed.char.lit': 'literal de carácter sin cerrar',
  'compiler.err.empty.char.lit': 'literal de carácter vacío',
  'compiler.err.illegal.line.end.in.char.lit': 'literal de carácter sin cerrar',
  'compiler.err.unclosed.text.block': 'bloque de texto sin cerrar',
  'compiler.err.illegal.text.block.open':
    'falta un salto de línea después de las comillas """ de apertura',
  'compiler.err.malformed.fp.lit': 'literal de punto flotante no válido',
  'compiler.err.unclosed.comment': 'comentario sin cerrar',
  'compiler.err.else.without.if': "'else' sin 'if'",
  'compiler.err.catch.without.try': "'catch' sin 'try'",
  'compiler.err.finally.without.try': "'finally' sin 'try'",
  'compiler.err.orphaned': '{0} fuera de un switch',
  'compiler.err.try.without.catch.finally.or.resource.decls':
    "'try' sin 'catch', 'finally' ni recursos",
  'compiler.err.invalid.meth.decl.ret.type.req':
    'declaración de método no válida; falta el tipo de retorno',
  'compiler.err.int.number.too.large': 'número entero demasiado grande',
  'compiler.err.variable.not.allowed': 'aquí no se puede declarar una variable',
  'compiler.err.mod.not.allowed.here': 'aquí no se permite el modificador {0}',
  'compiler.err.illegal.combination.of.modifiers':
    'no se pueden combinar los modificadores {0} y {1}',
  'compiler.err.repeated.modifier': 'modificador repetido',
  'compiler.err.array.dimension.missing': 'falta el tamaño del arreglo',
  'compiler.err.feature.not.supported.in.source':
    'esta sintaxis requiere Java {2}; el proyecto usa Java {1}',
  'compiler.err.feature.not.supported.in.source.plural':
    'esta sintaxis requiere Java {2}; el proyecto usa Java {1}',
  'compiler.err.preview.feature.disabled':
    'esta sintaxis está en versión preliminar (preview) y no está habilitada',
  'compiler.err.preview.feature.disabled.plural':
    'esta sintaxis está en versión preliminar (preview) y no está habilitada',

  // Names
  'compiler.err.cant.resolve': 'no se encuentra el símbolo\n  símbolo: {0} {1}',
  'compiler.err.cant.resolve.args': 'no se encuentra el símbolo\n  símbolo: {0} {1}({3})',
  'compiler.err.cant.resolve.location':
    'no se encuentra el símbolo\n  símbolo: {0} {1}\n  ubicación: {4}',
  'compiler.err.cant.resolve.location.args':
    'no se encuentra el símbolo\n  símbolo: {0} {1}({3})\n  ubicación: {4}',
  'compiler.err.error.reading.file': 'no se puede leer {0}; {1}',
  'compiler.err.doesnt.exist': 'el paquete {0} no existe',
  'compiler.err.package.not.visible': 'el paquete {0} no es visible desde este módulo',
  'compiler.err.already.defined': 'ya se definió {1} ({0}) en {3}',
  'compiler.err.duplicate.class': 'clase duplicada: {0}',
  'compiler.err.ref.ambiguous':
    'la referencia a {0} es ambigua\n  coinciden {2} de {3} y {5} de {6}',
  'compiler.err.report.access': '{0} tiene acceso {1} en {2}',
  'compiler.err.not.def.public.cant.access':
    '{0} no es public en {1}; no se puede usar fuera de su paquete',
  'compiler.err.non-static.cant.be.ref':
    '{1} no es static y no se puede usar desde un contexto estático',
  'compiler.err.class.public.should.be.in.file':
    '{1} es public y debe declararse en un archivo llamado {1}.java',

  // Types
  'compiler.err.prob.found.req': 'tipos incompatibles: {0}',
  'compiler.err.cant.apply.symbol':
    'el {0} {1} de {5} no admite estos argumentos\n  se requiere: {2}\n  se encontró: {3}\n  motivo: {6}',
  'compiler.err.cant.apply.symbol.noargs':
    'el {0} {1} de {3} no admite estos argumentos\n  motivo: {4}',
  'compiler.err.cant.apply.symbols': 'no hay un {0} adecuado para {1}({2})',
  'compiler.err.operator.cant.be.applied': "el operador '{0}' no se puede aplicar a {1}",
  'compiler.err.operator.cant.be.applied.1':
    "el operador '{0}' no admite estos tipos\n  primer tipo: {1}\n  segundo tipo: {2}",
  'compiler.err.incomparable.types': 'no se puede comparar {0} con {1}',
  'compiler.err.array.req.but.found': 'se requiere un arreglo, pero se encontró {0}',
  'compiler.err.cant.deref': '{0} no tiene campos ni métodos',
  'compiler.err.type.found.req': 'tipo inesperado\n  se requiere: {1}\n  se encontró: {0}',
  'compiler.err.unexpected.type': 'tipo inesperado\n  se requiere: {0}\n  se encontró: {1}',
  'compiler.err.foreach.not.applicable.to.type':
    'for-each requiere un arreglo o un Iterable, pero se encontró {0}',
  'compiler.err.void.not.allowed.here': "aquí no se permite el tipo 'void'",
  'compiler.err.generic.array.creation': 'no se puede crear un arreglo de un tipo genérico',
  'compiler.err.illegal.initializer.for.type': 'inicializador no válido para {0}',
  'compiler.err.cant.infer.local.var.type':
    'no se puede inferir el tipo de la variable {0}\n  motivo: {1}',
  'compiler.err.wrong.number.type.args': 'la cantidad de argumentos de tipo debe ser {0}',
  'compiler.err.type.doesnt.take.params': '{0} no admite argumentos de tipo',
  'compiler.err.unexpected.lambda': 'aquí no se esperaba una expresión lambda',
  'compiler.err.invalid.mref': 'referencia a {0} no válida\n  {1}',

  // Inheritance
  'compiler.err.abstract.cant.be.instantiated': '{0} es abstract; no se puede instanciar',
  'compiler.err.does.not.override.abstract':
    '{0} no es abstract y no implementa el método {1} de {2}',
  'compiler.err.method.does.not.override.superclass':
    'el método no sobrescribe ni implementa un método de un supertipo',
  'compiler.err.override.weaker.access': '{0}\n  no se puede reducir el acceso; era {1}',
  'compiler.err.missing.meth.body.or.decl.abstract':
    'falta el cuerpo del método, o debe declararse abstract',
  'compiler.err.cant.inherit.from.final': 'no se puede heredar de {0}, que es final',
  'compiler.err.override.meth': '{0}\n  el método sobrescrito es {1}',
  'compiler.err.override.meth.doesnt.throw': '{0}\n  el método sobrescrito no lanza {1}',
  'compiler.err.override.incompatible.ret':
    '{0}\n  el tipo de retorno {1} no es compatible con {2}',
  'compiler.err.intf.expected.here': 'aquí se esperaba una interfaz',
  'compiler.err.no.intf.expected.here': 'aquí no se esperaba una interfaz',
  'compiler.err.enum.cant.be.instantiated': 'un enum no se puede instanciar',

  // Control flow
  'compiler.err.missing.ret.stmt': 'falta la sentencia return',
  'compiler.err.unreachable.stmt': 'sentencia inalcanzable',
  'compiler.err.var.might.not.have.been.initialized':
    'es posible que la variable {0} no se haya inicializado',
  'compiler.err.var.not.initialized.in.default.constructor':
    'la variable {0} no se inicializa en el constructor predeterminado',
  'compiler.err.cant.assign.val.to.final.var':
    'no se puede asignar un valor a la variable final {0}',
  'compiler.err.cant.assign.val.to.var': 'no se puede asignar un valor a la variable {0} {1}',
  'compiler.err.cant.ref.non.effectively.final.var':
    'una variable local debe ser final o efectivamente final para usarse en {1}',
  'compiler.err.unreported.exception.need.to.catch.or.throw':
    'la excepción {0} debe capturarse o declararse con throws',
  'compiler.err.except.never.thrown.in.try': 'el bloque try nunca lanza la excepción {0}',
  'compiler.err.except.already.caught': 'la excepción {0} ya se capturó',
  'compiler.err.break.outside.switch.loop': 'break fuera de un switch o de un ciclo',
  'compiler.err.cont.outside.loop': 'continue fuera de un ciclo',
  'compiler.err.duplicate.case.label': 'etiqueta case duplicada',
  'compiler.err.not.exhaustive': 'la expresión switch no cubre todos los valores posibles',
  'compiler.err.not.exhaustive.statement':
    'la sentencia switch no cubre todos los valores posibles',
  'compiler.err.ret.outside.meth': 'return fuera de un método',

  // JShell's own checks, which have no arguments
  'jdk.eval.error.illegal.modifiers': 'este modificador no se permite fuera de una clase',
  'jdk.eval.error.object.method':
    'fuera de una clase, un método no puede llamarse igual que uno de Object',

  // Warnings
  'compiler.warn.div.zero': 'división por cero',
  'compiler.warn.empty.if': 'sentencia vacía después de if',
  'compiler.warn.finally.cannot.complete': 'el bloque finally no puede terminar normalmente',
  'compiler.warn.has.been.deprecated': '{0} de {1} está obsoleto',
  'compiler.warn.has.been.deprecated.for.removal': '{0} de {1} está obsoleto y se eliminará',
  'compiler.warn.override.equals.but.not.hashcode': '{0} sobrescribe equals, pero no hashCode',
  'compiler.warn.possible.fall-through.into.case':
    'la ejecución puede pasar del case anterior a este',
  'compiler.warn.prob.found.req': '{0}\n  se requiere: {2}\n  se encontró: {1}',
  'compiler.warn.raw.class.use': 'faltan los argumentos de tipo de la clase genérica {1}',
  'compiler.warn.static.not.qualified.by.type':
    'un miembro static debe usarse con el nombre del tipo, {1}, y no con una expresión',
  'compiler.warn.unchecked.call.mbr.of.raw.type':
    'llamada no verificada a {0}, porque {1} no tiene argumentos de tipo',

  // Cortado's own checks
  'cortado.err.compiler.failure': 'el compilador falló: {0}',
  'cortado.err.invalid.encoding': 'este archivo no es UTF-8 válido; ábrelo para convertirlo',
  'cortado.misc.package': 'el paquete {0}',
  'cortado.misc.default.package': 'el paquete predeterminado',
  'cortado.warn.package.mismatch': 'el archivo declara {0}, pero su carpeta indica {1}',
  'cortado.warn.test.dependencies.unresolved':
    'las pruebas no se revisan hasta que se resuelvan sus dependencias',
  'cortado.warn.unused.import': 'import sin usar: {0}',

  // Parts of other messages
  'compiler.misc.arg.length.mismatch': 'la cantidad de argumentos no coincide',
  'compiler.misc.cant.apply.diamond.1':
    'no se pueden inferir los argumentos de tipo de {0}\n  motivo: {1}',
  'compiler.misc.cant.implement': '{0} de {1} no puede implementar {2} de {3}',
  'compiler.misc.cant.override': '{0} de {1} no puede sobrescribir {2} de {3}',
  'compiler.misc.cant.resolve.args': 'no se encuentra el símbolo\n  símbolo: {0} {1}({3})',
  'compiler.misc.eq.bounds': 'debe ser igual a: {0}',
  'compiler.misc.guard': 'una condición when',
  'compiler.misc.incompatible.arg.types.in.lambda':
    'los parámetros de la expresión lambda no coinciden',
  'compiler.misc.incompatible.bounds':
    'la variable de tipo {0} tiene límites incompatibles\n  {1}\n  {2}',
  'compiler.misc.incompatible.ret.type.in.lambda':
    'tipo de retorno incorrecto en la expresión lambda\n  {0}',
  'compiler.misc.incompatible.ret.type.in.mref':
    'tipo de retorno incorrecto en la referencia a método\n  {0}',
  'compiler.misc.incompatible.type.in.conditional':
    'tipo incorrecto en la expresión condicional\n  {0}',
  'compiler.misc.inconvertible.types': '{0} no se puede convertir a {1}',
  'compiler.misc.infer.arg.length.mismatch': 'la cantidad de argumentos no coincide',
  'compiler.misc.infer.no.conforming.assignment.exists': 'un argumento no coincide; {1}',
  'compiler.misc.infer.no.conforming.instance.exists': '{1} no se puede convertir a {2}',
  'compiler.misc.inner.cls': 'una clase interna',
  'compiler.misc.lambda': 'una expresión lambda',
  'compiler.misc.local.array.missing.target':
    'un inicializador de arreglo necesita un tipo explícito',
  'compiler.misc.local.cant.infer.null': 'su valor inicial es null',
  'compiler.misc.local.cant.infer.void': 'su inicializador es de tipo void',
  'compiler.misc.local.lambda.missing.target': 'una expresión lambda necesita un tipo explícito',
  'compiler.misc.local.missing.init': 'var necesita un valor inicial',
  'compiler.misc.local.mref.missing.target': 'una referencia a método necesita un tipo explícito',
  'compiler.misc.location': '{0} {1}',
  'compiler.misc.location.1': '{0} {1} de tipo {2}',
  'compiler.misc.lower.bounds': 'límites inferiores: {0}',
  'compiler.misc.missing.ret.val': 'falta el valor de retorno',
  'compiler.misc.no.args': 'sin argumentos',
  'compiler.misc.no.conforming.assignment.exists': 'un argumento no coincide; {0}',
  'compiler.misc.not.a.functional.intf': '{0} no es una interfaz funcional',
  'compiler.misc.possible.loss.of.precision': 'posible pérdida de datos al convertir {0} a {1}',
  'compiler.misc.type.req.ref': 'una referencia',
  'compiler.misc.unchecked.assign': 'conversión no verificada',
  'compiler.misc.unchecked.cast.to.type': 'cast no verificado',
  'compiler.misc.unexpected.ret.val': 'no se esperaba un valor de retorno',
  'compiler.misc.upper.bounds': 'límites superiores: {0}',
  'compiler.misc.varargs.argument.mismatch': 'un argumento no coincide; {0}',
  'kindname.class': 'clase',
  'kindname.interface': 'interfaz',
  'kindname.method': 'método',
  'kindname.package': 'paquete',
  'kindname.value': 'valor',
  'token.identifier': 'un identificador',
};
