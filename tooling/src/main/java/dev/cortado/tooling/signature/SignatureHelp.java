package dev.cortado.tooling.signature;

import java.util.List;

/** LSP's {@code SignatureHelp}. */
record SignatureHelp(List<Signature> signatures, int activeSignature, int activeParameter) {
  record Signature(String label, List<Parameter> parameters, int activeParameter) {}

  /** {@code label} is the parameter's start and end offset in its signature's label. */
  record Parameter(List<Integer> label) {}
}
