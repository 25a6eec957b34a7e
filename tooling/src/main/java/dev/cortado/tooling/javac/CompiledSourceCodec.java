package dev.cortado.tooling.javac;

import com.google.gson.Gson;
import java.io.DataInputStream;
import java.io.DataOutputStream;
import java.io.IOException;
import java.nio.charset.StandardCharsets;
import java.util.HashMap;
import java.util.HashSet;
import java.util.Iterator;
import java.util.List;
import java.util.Map;
import java.util.Set;

/** The binary form of a {@link CompiledSource}. */
final class CompiledSourceCodec {
  private static final Gson GSON = new Gson();

  private CompiledSourceCodec() {}

  static void writeSource(DataOutputStream output, CompiledSource source) throws IOException {
    output.writeLong(source.configurationHash());
    output.writeLong(source.contentHash());
    writeApi(output, source.api());
    writeStrings(output, source.dependencies().stream().map(Dependency::name).toList());
    writeStrings(output, source.dependencies().stream().map(Dependency::member).toList());
    output.writeLong(source.dependencyHash());
    writeStrings(output, source.diagnostics().stream().map(GSON::toJson).toList());
    output.writeLong(source.cleanMethods().externalHash());
    writeHashes(output, source.cleanMethods().attributed());
    writeHashes(output, source.cleanMethods().flowAnalyzed());
    writeStrings(output, source.mainClasses());
    output.writeBoolean(source.hasOutputs());
    if (source.hasOutputs()) {
      List<String> names = List.copyOf(source.outputs().keySet());
      writeStrings(output, names);
      for (String name : names) {
        writeBytes(output, source.outputs().get(name));
      }
    }
    output.writeBoolean(source.isGenerated());
  }

  static CompiledSource readSource(DataInputStream input) throws IOException {
    return new CompiledSource(
        input.readLong(),
        input.readLong(),
        readApi(input),
        readDependencies(input),
        input.readLong(),
        readStrings(input).stream()
            .map(json -> GSON.fromJson(json, SourceDiagnostic.class))
            .toList(),
        new CleanMethods(input.readLong(), readHashes(input), readHashes(input)),
        readStrings(input),
        input.readBoolean() ? readOutputs(input) : null,
        input.readBoolean());
  }

  private static void writeApi(DataOutputStream output, SourceApi api) throws IOException {
    List<String> members = List.copyOf(api.hashesByMember().keySet());
    writeStrings(output, members);
    for (String member : members) {
      output.writeLong(api.getHash(member));
    }
  }

  private static SourceApi readApi(DataInputStream input) throws IOException {
    Map<String, Long> hashesByMember = new HashMap<>();
    for (String member : readStrings(input)) {
      hashesByMember.put(member, input.readLong());
    }
    return new SourceApi(hashesByMember);
  }

  private static List<Dependency> readDependencies(DataInputStream input) throws IOException {
    Iterator<String> names = readStrings(input).iterator();
    return readStrings(input).stream().map(member -> new Dependency(names.next(), member)).toList();
  }

  private static Map<String, byte[]> readOutputs(DataInputStream input) throws IOException {
    Map<String, byte[]> outputs = new HashMap<>();
    for (String name : readStrings(input)) {
      outputs.put(name, readBytes(input));
    }
    return outputs;
  }

  private static void writeHashes(DataOutputStream output, Set<Long> hashes) throws IOException {
    output.writeInt(hashes.size());
    for (long hash : hashes) {
      output.writeLong(hash);
    }
  }

  private static Set<Long> readHashes(DataInputStream input) throws IOException {
    Set<Long> hashes = new HashSet<>();
    for (int remainingCount = input.readInt(); remainingCount > 0; remainingCount--) {
      hashes.add(input.readLong());
    }
    return hashes;
  }

  private static void writeStrings(DataOutputStream output, List<String> strings)
      throws IOException {
    output.writeInt(strings.size());
    for (String string : strings) {
      writeBytes(output, string.getBytes(StandardCharsets.UTF_8));
    }
  }

  private static List<String> readStrings(DataInputStream input) throws IOException {
    String[] strings = new String[input.readInt()];
    for (int index = 0; index < strings.length; index++) {
      strings[index] = new String(readBytes(input), StandardCharsets.UTF_8);
    }
    return List.of(strings);
  }

  private static void writeBytes(DataOutputStream output, byte[] bytes) throws IOException {
    output.writeInt(bytes.length);
    output.write(bytes);
  }

  private static byte[] readBytes(DataInputStream input) throws IOException {
    return input.readNBytes(input.readInt());
  }
}
