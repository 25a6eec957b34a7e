package dev.cortado.tooling.completion;

import java.util.List;

/** Offers abbreviations for the code that is typed most. */
final class Templates {
  private record Template(String name, NameRole role, String description, String snippet) {}

  private static final String MAIN = "public static void main(String[] args) {\n\t$0\n}";
  private static final List<Template> TEMPLATES =
      List.of(
          createStatement("sout", "System.out.println()", "System.out.println($0);"),
          createStatement("souf", "System.out.printf()", "System.out.printf(\"$0\");"),
          createStatement("serr", "System.err.println()", "System.err.println($0);"),
          createStatement("fori", "for (int i = 0; …)", "for (int i = 0; i < $0; i++) {\n\t\n}"),
          createStatement(
              "trycatch",
              "try {…} catch",
              "try {\n\t$0\n} catch (Exception e) {\n\te.printStackTrace();\n}"),
          new Template("main", NameRole.MEMBER_START, "public static void main()", MAIN),
          new Template("psvm", NameRole.MEMBER_START, "public static void main()", MAIN));

  private Templates() {}

  static List<Candidate> listCandidates(CompletionSite site) {
    return TEMPLATES.stream()
        .filter(template -> template.role() == site.role() && site.matcher().test(template.name()))
        .map(Templates::createCandidate)
        .toList();
  }

  private static Template createStatement(String name, String description, String snippet) {
    return new Template(name, NameRole.STATEMENT_START, description, snippet);
  }

  private static Candidate createCandidate(Template template) {
    Candidate.Presentation presentation =
        new Candidate.Presentation(
            ItemKind.SNIPPET, "", template.description(), template.snippet());
    return Candidate.createText(template.name(), Origin.TEMPLATE, presentation);
  }
}
