package dev.cortado.tooling.git;

import static org.assertj.core.api.Assertions.assertThat;

import java.nio.file.Files;
import java.util.Set;
import org.junit.jupiter.api.BeforeEach;
import org.junit.jupiter.api.Test;

class CheckoutJournalTest extends GitFixture {
  /** {@code topic} changes {@code A.txt}, deletes {@code B.txt} and adds {@code docs/C.txt}. */
  @BeforeEach
  void createTopicBranch() throws Exception {
    runGit("rm", "B.txt");
    writeFile("docs/C.txt", "c\n");
    commitOnBranch("topic", "A.txt", "topic\n");
  }

  @Test
  void restoresTheFilesThatAKilledCheckoutReplaced() throws Exception {
    writeJournal();
    Files.delete(root.resolve("B.txt"));
    writeFile("A.txt", "topic\n");

    assertThat(CheckoutJournal.rollBackCheckout(repository)).isTrue();

    assertThat(readStatus()).isEqualTo("## main");
  }

  @Test
  void restoresTheIndexThatAKilledCheckoutReplaced() throws Exception {
    writeJournal();
    runGit("read-tree", "-m", "-u", "topic");

    CheckoutJournal.rollBackCheckout(repository);

    assertThat(readStatus()).isEqualTo("## main");
  }

  @Test
  void restoresAFileWithConvertedLineEndings() throws Exception {
    writeFile(".git/info/attributes", "A.txt text eol=crlf\n");
    writeJournal();
    writeFile("A.txt", "topic\r\n");

    CheckoutJournal.rollBackCheckout(repository);

    assertThat(Files.readString(root.resolve("A.txt"))).isEqualTo("a\r\n");
  }

  @Test
  void deletesAPartlyWrittenFile() throws Exception {
    writeJournal();
    writeFile("docs/._C.txt1234567890123456789.tmp", "");

    CheckoutJournal.rollBackCheckout(repository);

    assertThat(root.resolve("docs")).doesNotExist();
  }

  @Test
  void keepsTheChangesThatTheCheckoutDidNotMake() throws Exception {
    writeFile("before.txt", "new\n");
    writeJournal();
    writeFile("A.txt", "topic, then edited\n");

    CheckoutJournal.rollBackCheckout(repository);

    assertThat(readStatus()).isEqualTo("## main\n M A.txt\n?? before.txt");
  }

  @Test
  void restoresAFileThatTheCheckoutReplacedWithADirectory() throws Exception {
    interruptCheckoutAtDirectorySwap();

    CheckoutJournal.rollBackCheckout(repository);

    assertThat(readStatus()).isEqualTo("## main");
  }

  @Test
  void keepsAnEditedFileInADirectoryThatReplacedAFile() throws Exception {
    interruptCheckoutAtDirectorySwap();
    writeFile("B.txt/D.txt", "edited\n");

    CheckoutJournal.rollBackCheckout(repository);

    assertThat(root.resolve("B.txt/D.txt")).hasContent("edited");
    assertThat(root.resolve("A.txt")).hasContent("a");
  }

  @Test
  void keepsACheckoutThatMovedHead() throws Exception {
    writeJournal();
    runGit("switch", "topic");

    assertThat(CheckoutJournal.rollBackCheckout(repository)).isFalse();

    assertThat(readStatus()).isEqualTo("## topic");
  }

  @Test
  void rollsBackACheckoutThatFailsAtItsLastFile() throws Exception {
    runGit("config", "filter.external.smudge", "cat");
    writeFile(".git/info/attributes", "C.txt filter=external\n");

    assertFailsWith("GIT_EXTERNAL_PROGRAM", this::checkOutTopic);

    assertThat(readStatus()).isEqualTo("## main");
  }

  @Test
  void leavesNoJournalAfterACheckout() throws Exception {
    checkOutTopic();

    assertThat(CheckoutJournal.hasJournal(root)).isFalse();
  }

  /** The target changes {@code A.txt}, and makes {@code B.txt} a directory. */
  private void interruptCheckoutAtDirectorySwap() throws Exception {
    runGit("rm", "B.txt");
    writeFile("B.txt/D.txt", "d\n");
    commitOnBranch("swap", "A.txt", "swap\n");
    CheckoutJournal.writeJournal(repository, repository.resolve("swap"));
    runGit("read-tree", "-m", "-u", "swap");
  }

  private void writeJournal() throws Exception {
    CheckoutJournal.writeJournal(repository, repository.resolve("topic"));
  }

  private void checkOutTopic() throws Exception {
    Checkouts.checkOutRef(repository, "refs/heads/topic", Set.of());
  }

  private String readStatus() throws Exception {
    return runGit("status", "--short", "--branch");
  }
}
