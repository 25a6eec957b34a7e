package dev.cortado.tooling.javac;

import com.sun.tools.javac.api.ClientCodeWrapper.DiagnosticSourceUnwrapper;
import com.sun.tools.javac.util.JCDiagnostic;
import javax.tools.Diagnostic;

/** Reads the type, symbol or token that a diagnostic is about. */
public final class DiagnosticSubjects {
  private DiagnosticSubjects() {}

  public static Object getSubject(Diagnostic<?> diagnostic) {
    JCDiagnostic internal =
        diagnostic instanceof DiagnosticSourceUnwrapper wrapper
            ? wrapper.d
            : (JCDiagnostic) diagnostic;
    return internal.getArgs()[0];
  }
}
