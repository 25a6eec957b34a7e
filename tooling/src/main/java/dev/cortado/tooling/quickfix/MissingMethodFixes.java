package dev.cortado.tooling.quickfix;

import com.sun.source.tree.ClassTree;
import com.sun.source.util.TreePath;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.lsp.TextEdit;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.MethodStub;
import dev.cortado.tooling.symbols.Symbols;
import dev.cortado.tooling.syntax.TreePaths;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import java.util.stream.Collectors;
import java.util.stream.Stream;
import javax.lang.model.element.ExecutableElement;
import javax.lang.model.element.TypeElement;
import javax.lang.model.type.DeclaredType;
import javax.lang.model.util.ElementFilter;
import javax.lang.model.util.Types;

/** Adds a stub for each abstract method that a class inherits and does not implement. */
record MissingMethodFixes(FixContext context, OutlineCache outlines) {
  List<QuickFix> listFixes(int offset) {
    return TreePaths.findAncestor(
            TreePaths.getPathAt(context.file(), offset), ClassTree.class::isInstance)
        .filter(path -> context.file().text().startsWith("}", getClosingOffset(path)))
        .map(this::createFix)
        .stream()
        .toList();
  }

  private QuickFix createFix(TreePath classPath) {
    AnalyzedFile file = context.file();
    String classIndentation = context.getIndentation(classPath.getLeaf());
    String stubs =
        listMissingMethods((TypeElement) file.trees().getElement(classPath)).stream()
            .map(method -> formatStub(method, classIndentation + context.indentUnit()))
            .collect(Collectors.joining("\n"));

    int closingOffset = getClosingOffset(classPath);
    String precedingText = file.text().substring(0, closingOffset).stripTrailing();
    String separator = precedingText.endsWith("{") ? "\n" : "\n\n";
    TextEdit edit =
        context.replaceText(
            precedingText.length(), closingOffset, separator + stubs + classIndentation);
    return context.createFix(QuickFix.Kind.IMPLEMENT_METHODS, "", edit);
  }

  private int getClosingOffset(TreePath classPath) {
    return context.file().getEndOffset(classPath.getLeaf()) - 1;
  }

  private List<Member> listMissingMethods(TypeElement type) {
    Types types = context.file().types();
    Map<String, Member> methodsBySignature = new LinkedHashMap<>();
    for (TypeElement owner : Symbols.listHierarchy(types, type)) {
      for (ExecutableElement element : ElementFilter.methodsIn(owner.getEnclosedElements())) {
        Member method =
            new Member(element, types.asMemberOf((DeclaredType) type.asType(), element));
        methodsBySignature.merge(
            method.getErasedSignature(types),
            method,
            (first, second) ->
                context.file().elements().overrides(element, first.asMethod(), owner)
                        && element.isDefault()
                    ? second
                    : first);
      }
    }
    return methodsBySignature.values().stream()
        .filter(method -> Symbols.isAbstract(method.element()))
        .toList();
  }

  private String formatStub(Member method, String indentation) {
    MethodStub stub =
        new MethodStub(method, outlines.listParameterNames(context.file(), method.asMethod()));
    return Stream.of(
            "@Override",
            stub.formatHeader(context.getTypeNames()) + " {",
            context.indentUnit() + stub.formatStatement(),
            "}")
        .map(line -> indentation + line + "\n")
        .collect(Collectors.joining());
  }
}
