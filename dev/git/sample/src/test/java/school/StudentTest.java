package school;

import static org.junit.jupiter.api.Assertions.assertEquals;

import org.junit.jupiter.api.Test;

class StudentTest {
  @Test
  void parsesTheId() {
    assertEquals("A01", Student.parse("A01,9,10").getId());
  }

  @Test
  void keepsTheFraction() {
    Student student = Student.parse("A01,9,10");

    assertEquals(9.5, student.getMean());
  }
}
