package dev.cortado.host;

import dev.cortado.runtime.JavaRuntime;
import dev.cortado.runtime.files.FileTrees;
import dev.cortado.runtime.files.Hashes;
import dev.cortado.runtime.files.TextFileReader;
import dev.cortado.runtime.files.TextFileWriter;
import dev.cortado.runtime.programs.ProcessRecord;
import dev.cortado.runtime.programs.ProgramRequest;
import dev.cortado.runtime.programs.ProgramSupervisor;
import dev.cortado.runtime.servers.ServerSupervisor;
import java.nio.file.Files;
import java.nio.file.StandardOpenOption;
import java.util.Base64;
import java.util.List;
import java.util.concurrent.Executor;
import java.util.concurrent.Executors;

/** The counterpart of {@code JavaRuntimeModule.kt}: the same functions, on JSON-RPC. */
final class HostMethods {
  /** For functions that never block and whose order matters. */
  private static final Executor IN_ORDER = Runnable::run;

  private static final Executor BLOCKING = Executors.newCachedThreadPool();

  private HostMethods() {}

  static void registerMethods(JsonLinesServer rpc, JavaRuntime runtime) {
    rpc.addFunction("getDirectories", IN_ORDER, params -> runtime.directories.toMap());
    rpc.addFunction("prepare", BLOCKING, params -> runtime.prepare());
    rpc.addProcedure("createCdsArchives", BLOCKING, params -> runtime.createCdsArchives());
    registerServerMethods(rpc, runtime.servers);
    registerProgramMethods(rpc, runtime.programs);
    registerFileMethods(rpc, runtime.textFileWriter);
    registerExpoFileSystemMethods(rpc);
  }

  private static void registerServerMethods(JsonLinesServer rpc, ServerSupervisor servers) {
    rpc.addProcedure(
        "startServer",
        BLOCKING,
        params ->
            servers.startServer(
                params.getString(0),
                params.getString(1),
                List.of(params.getValue(2, String[].class))));
    rpc.addProcedure(
        "sendToServer",
        IN_ORDER,
        params -> servers.sendToServer(params.getString(0), params.getString(1)));
    rpc.addProcedure("stopServer", IN_ORDER, params -> servers.stopServer(params.getString(0)));
    rpc.addProcedure("killServer", IN_ORDER, params -> servers.killServer(params.getString(0)));
  }

  private static void registerProgramMethods(JsonLinesServer rpc, ProgramSupervisor programs) {
    rpc.addFunction(
        "startProgram",
        BLOCKING,
        params -> programs.startProgram(params.getValue(0, ProgramRequest.class)).toMap());
    rpc.addProcedure("stopProgram", BLOCKING, params -> programs.stopProgram(params.getString(0)));
    rpc.addProcedure(
        "writeInput",
        IN_ORDER,
        params -> programs.writeInput(params.getString(0), params.getString(1)));
    rpc.addProcedure("closeInput", IN_ORDER, params -> programs.closeInput(params.getString(0)));
    rpc.addFunction(
        "readOutput",
        BLOCKING,
        params ->
            programs
                .readOutput(
                    params.getString(0),
                    params.getValue(1, Long.class),
                    params.getValue(2, Long.class),
                    params.getValue(3, Integer.class),
                    params.getValue(4, Boolean.class))
                .toMap());
    rpc.addFunction(
        "listProcesses",
        BLOCKING,
        params -> programs.listProcesses().stream().map(ProcessRecord::toMap).toList());
    rpc.addProcedure(
        "removeProcess", BLOCKING, params -> programs.removeProcess(params.getString(0)));
  }

  private static void registerFileMethods(JsonLinesServer rpc, TextFileWriter writer) {
    rpc.addFunction(
        "listDirectory", BLOCKING, params -> FileTrees.listDirectory(params.getPath(0)));
    rpc.addFunction("getFileEntry", BLOCKING, params -> FileTrees.getFileEntry(params.getPath(0)));
    rpc.addProcedure(
        "move", BLOCKING, params -> FileTrees.move(params.getPath(0), params.getPath(1)));
    rpc.addProcedure("deleteTree", BLOCKING, params -> FileTrees.deleteTree(params.getPath(0)));
    rpc.addFunction(
        "readTextFile",
        BLOCKING,
        params -> TextFileReader.readTextFile(params.getPath(0), params.getString(1)));
    rpc.addProcedure(
        "createFile",
        BLOCKING,
        params -> writer.createFile(params.getPath(0), params.getString(1)));
    rpc.addFunction(
        "stageText",
        BLOCKING,
        params -> writer.stageText(params.getString(0), params.getString(1)));
    rpc.addFunction(
        "replaceWithStagedText",
        BLOCKING,
        params ->
            writer.replaceWithStagedText(
                params.getString(0), params.getPath(1), params.getString(2)));
  }

  /** On a phone, expo-file-system provides these. */
  private static void registerExpoFileSystemMethods(JsonLinesServer rpc) {
    rpc.addProcedure(
        "createDirectory", BLOCKING, params -> Files.createDirectories(params.getPath(0)));
    rpc.addFunction(
        "getFileHash",
        BLOCKING,
        params ->
            Files.isRegularFile(params.getPath(0)) ? Hashes.hashFile(params.getPath(0)) : null);
    rpc.addFunction(
        "readBase64File",
        BLOCKING,
        params -> Base64.getEncoder().encodeToString(Files.readAllBytes(params.getPath(0))));
    rpc.addProcedure(
        "writeBase64File",
        BLOCKING,
        params ->
            Files.write(
                params.getPath(0),
                Base64.getDecoder().decode(params.getString(1)),
                StandardOpenOption.CREATE_NEW));
  }
}
