package school;

import java.util.ArrayList;
import java.util.List;

/** A student and their grades. */
public final class Student {
  private final String id;
  private final List<Integer> grades;

  private Student(String id, List<Integer> grades) {
    this.id = id;
    this.grades = grades;
  }

  /** Parses a row such as {@code A01,9,10}. */
  public static Student parse(String row) {
    String[] cells = row.split(",");
    List<Integer> grades = new ArrayList<>();
    for (int index = 1; index < cells.length; index++) {
      grades.add(Integer.parseInt(cells[index]));
    }
    return new Student(cells[0], grades);
  }

  public String getId() {
    return id;
  }

  /** Returns the mean of the grades. */
  public double getMean() {
    int total = 0;
    for (int grade : grades) {
      total += grade;
    }
    return total / grades.size();
  }
}
