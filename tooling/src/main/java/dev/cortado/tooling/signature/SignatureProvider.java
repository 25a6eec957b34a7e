package dev.cortado.tooling.signature;

import com.sun.source.tree.ErroneousTree;
import dev.cortado.tooling.imports.CommonNames;
import dev.cortado.tooling.javac.AnalyzedFile;
import dev.cortado.tooling.javac.CompilerService;
import dev.cortado.tooling.lsp.LineIndex;
import dev.cortado.tooling.lsp.Position;
import dev.cortado.tooling.signature.SignatureHelp.Parameter;
import dev.cortado.tooling.signature.SignatureHelp.Signature;
import dev.cortado.tooling.sources.OutlineCache;
import dev.cortado.tooling.symbols.Call;
import dev.cortado.tooling.symbols.Member;
import dev.cortado.tooling.symbols.MemberFinder;
import dev.cortado.tooling.symbols.TypeNames;
import dev.cortado.tooling.syntax.FocusedSource;
import dev.cortado.tooling.syntax.TokenCache;
import dev.cortado.tooling.syntax.TokenCursor;
import dev.cortado.tooling.syntax.TreePaths;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.Collections;
import java.util.Comparator;
import java.util.List;
import java.util.Optional;
import javax.lang.model.element.Element;

/** Lists the overloads of the innermost call whose arguments contain the caret. */
record SignatureProvider(CompilerService compiler, TokenCache tokens, OutlineCache outlines) {
  Optional<SignatureHelp> findSignatures(Path path, Position position) {
    String text = compiler.readText(path);
    TokenCursor caret = tokens.createCursor(text, new LineIndex(text).getOffset(position));
    List<TokenCursor> parentheses =
        caret.listOpenBrackets().stream()
            .takeWhile(bracket -> !bracket.isAt("{") || bracket.opensArrayInitializer())
            .filter(bracket -> bracket.isAt("("))
            .toList();
    if (parentheses.isEmpty()) {
      return Optional.empty();
    }
    FocusedSource source = FocusedSource.createRepaired(caret);
    int offset = source.getOffset(caret);
    return compiler.analyzeFileAt(
        path,
        source.getText(),
        offset,
        file ->
            parentheses.stream()
                .map(parenthesis -> TreePaths.getPathAt(file, source.getOffset(parenthesis)))
                .filter(owner -> Call.isCall(owner.getLeaf()))
                .findFirst()
                .flatMap(owner -> describeCall(new Call(file, owner), offset)));
  }

  /** {@code offset} is the start of the last token before the caret. */
  private Optional<SignatureHelp> describeCall(Call call, int offset) {
    AnalyzedFile file = call.file();
    List<Member> overloads =
        call.listOverloads(new MemberFinder(file, call.path())).stream()
            .sorted(Comparator.comparing(overload -> overload.getParameterTypes().size()))
            .toList();
    if (overloads.isEmpty()) {
      return Optional.empty();
    }
    int argumentIndex =
        (int)
            call.getArguments().stream()
                .filter(argument -> !(argument instanceof ErroneousTree))
                .filter(argument -> file.getEndOffset(argument) <= offset)
                .count();
    List<Signature> signatures =
        overloads.stream().map(overload -> createSignature(file, overload, argumentIndex)).toList();
    int activeIndex = overloads.indexOf(chooseOverload(call, overloads, argumentIndex));
    return Optional.of(
        new SignatureHelp(signatures, activeIndex, signatures.get(activeIndex).activeParameter()));
  }

  private static Member chooseOverload(Call call, List<Member> overloads, int argumentIndex) {
    Element resolvedOverload = call.file().trees().getElement(call.path());
    return Collections.max(
        overloads,
        Comparator.comparing(call::acceptsArguments)
            .thenComparing(overload -> overload.findArgumentType(argumentIndex).isPresent())
            .thenComparing(overload -> overload.element() == resolvedOverload)
            .thenComparing(overload -> -overload.getParameterTypes().size())
            .thenComparing(
                overload -> CommonNames.getTypeWeight(overload.asMethod().getParameters())));
  }

  private Signature createSignature(AnalyzedFile file, Member overload, int argumentIndex) {
    List<String> names = outlines.listParameterNames(file, overload.asMethod());
    StringBuilder label = new StringBuilder(overload.getName()).append('(');
    List<Parameter> parameters = new ArrayList<>();
    for (String declaration : TypeNames.SHORT.formatParameters(overload, names)) {
      label.append(parameters.isEmpty() ? "" : ", ");
      parameters.add(new Parameter(List.of(label.length(), label.length() + declaration.length())));
      label.append(declaration);
    }
    int activeParameter =
        overload.asMethod().isVarArgs()
            ? Math.min(argumentIndex, parameters.size() - 1)
            : argumentIndex;
    return new Signature(label.append(')').toString(), parameters, activeParameter);
  }
}
