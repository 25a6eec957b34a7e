/**
 * The main program of a test run. Its class files are copied out of the tooling jar onto the
 * project's test class path, so they may use only the JDK and the project's own copy of JUnit.
 */
package dev.cortado.tooling.testing.runner;
