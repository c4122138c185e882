domain: Algebra
flashcards:
  - id: card-alg-001
    front: |-
      How do you find the slope from two points?
    back: |-
      \[m = \frac{y_2 - y_1}{x_2 - x_1}\]
      Subtract in the same order on top and bottom. Through \((1, 2)\) and \((4, 8)\), the slope is \(\frac{6}{3} = 2\).
  - id: card-alg-002
    front: |-
      What is slope-intercept form?
    back: |-
      \[y = mx + b\]
      The slope is \(m\), and the \(y\)-intercept is \((0, b)\). The line \(y = 3x - 5\) has slope 3 and passes through \((0, -5)\).
  - id: card-alg-003
    front: |-
      How do you solve an equation with \(x\) on both sides?
    back: |-
      Collect the \(x\)-terms on one side and the numbers on the other, then divide.
      \[5x - 4 = 2x + 11\]
      So \(3x = 15\), and \(x = 5\).
  - id: card-alg-004
    front: |-
      Expand \(-3(x - 4)\).
    back: |-
      \[-3x + 12\]
      Multiply every term inside by \(-3\), sign included. A negative times a negative is positive.
  - id: card-alg-005
    front: |-
      How do you find an \(x\)-intercept from an equation?
    back: |-
      Set \(y = 0\) and solve for \(x\).
      For \(2x + 5y = 20\), you get \(2x = 20\), so the intercept is \((10, 0)\).
  - id: card-alg-006
    front: |-
      How do you find a \(y\)-intercept from an equation?
    back: |-
      Set \(x = 0\) and solve for \(y\). For a function, that’s \(f(0)\).
      For \(4x + 3y = 18\), you get \(3y = 18\), so the intercept is \((0, 6)\).
  - id: card-alg-007
    front: |-
      What does the slope mean in a linear model?
    back: |-
      The change in the output for each increase of 1 in the input.
      If \(C = 15h + 40\) is the cost in dollars of \(h\) hours, each extra hour costs $15.
  - id: card-alg-008
    front: |-
      What does the constant term mean in a linear model?
    back: |-
      The output when the input is 0, often a starting amount or a flat fee.
      If \(V = 200 - 8t\) gives the liters in a tank, it starts with 200 liters.
  - id: card-alg-009
    front: |-
      When do you reverse an inequality sign?
    back: |-
      When you multiply or divide both sides by a negative number.
      Dividing \(-2x < 6\) by \(-2\) gives \(x > -3\).
  - id: card-alg-010
    front: |-
      How do you solve a system by substitution?
    back: |-
      Isolate one variable and put its expression into the other equation.
      With \(y = 2x\) and \(x + y = 12\), you get \(3x = 12\). So \(x = 4\) and \(y = 8\).
  - id: card-alg-011
    front: |-
      How do you solve a system by elimination?
    back: |-
      Scale the equations if needed, then add or subtract to cancel a variable.
      Adding \(x + y = 9\) and \(x - y = 1\) gives \(2x = 10\). So \(x = 5\) and \(y = 4\).
  - id: card-alg-012
    front: |-
      Calculator: how do you solve a system of two equations?
    back: |-
      Type each equation in its own row, with no need to isolate \(y\). Tap the point where the graphs cross, or find it under Marked points. Its coordinates are the solution.
  - id: card-alg-013
    front: |-
      How are the slopes of parallel lines related?
    back: |-
      They’re equal.
      The lines \(y = 4x + 1\) and \(y = 4x - 7\) have the same slope and different intercepts, so they never meet.
  - id: card-alg-014
    front: |-
      How are the slopes of perpendicular lines related?
    back: |-
      They’re negative reciprocals: flip the fraction and change the sign.
      A line perpendicular to one with slope \(\frac{2}{3}\) has slope \(-\frac{3}{2}\).
  - id: card-alg-015
    front: |-
      What is point-slope form?
    back: |-
      \[y - y_1 = m(x - x_1)\]
      The line with slope 3 through \((2, 5)\) is \(y - 5 = 3(x - 2)\), or \(y = 3x - 1\).
  - id: card-alg-016
    front: |-
      What is the slope of \(Ax + By = C\)?
    back: |-
      \[m = -\frac{A}{B}\]
      This holds when \(B \ne 0\). The line \(3x + 4y = 8\) has slope \(-\frac{3}{4}\).
  - id: card-alg-017
    front: |-
      What does \(f(3) = 7\) tell you about the graph of \(y = f(x)\)?
    back: |-
      It passes through \((3, 7)\). The number in parentheses is the input, \(x\), and the result is the output, \(y\).
  - id: card-alg-018
    front: |-
      How do you clear fractions from an equation?
    back: |-
      Multiply every term by a common denominator.
      \[\frac{x}{2} + \frac{x}{3} = 10\]
      Multiplying by 6 gives \(3x + 2x = 60\), so \(x = 12\).
  - id: card-alg-019
    front: |-
      Calculator: how do you solve an equation in one variable?
    back: |-
      Type the whole equation in one row and read the solution.
      Entering \(4x + 7 = x - 8\) gives \(x = -5\). Then check whether the question asks for \(x\) or for something else.
  - id: card-alg-020
    front: |-
      Which symbols mean “at least” and “at most”?
    back: |-
      “At least” is \(\ge\), and “at most” is \(\le\). Both include the boundary.
      At least 5 but at most 9 is \(5 \le x \le 9\).
  - id: card-alg-021
    front: |-
      When does \(ax + b = cx + d\) have no solution?
    back: |-
      When \(a = c\) but \(b \ne d\). The \(x\)-terms cancel and leave something false.
      The equation \(2x + 1 = 2x + 5\) reduces to \(1 = 5\).
  - id: card-alg-022
    front: |-
      When does \(ax + b = cx + d\) have infinitely many solutions?
    back: |-
      When \(a = c\) and \(b = d\), so the two sides are identical.
      Every \(x\) satisfies \(3(x + 2) = 3x + 6\).
  - id: card-alg-023
    front: |-
      When does a system of two linear equations have no solution?
    back: |-
      When the lines are parallel: same slope, different intercepts.
      \[x + 2y = 3\]
      \[2x + 4y = 10\]
      The left side doubled, but the right side didn’t.
  - id: card-alg-024
    front: |-
      When does a system of two linear equations have infinitely many solutions?
    back: |-
      When one equation is a multiple of the other, so both describe the same line.
      \[x - 3y = 2\]
      \[4x - 12y = 8\]
  - id: card-alg-025
    front: |-
      When does a system of two linear equations have exactly one solution?
    back: |-
      When the slopes differ, so the lines cross once. The intercepts don’t matter.
      The lines \(y = 2x + 1\) and \(y = 5x + 1\) meet only at \((0, 1)\).
  - id: card-alg-026
    front: |-
      What is the slope of a horizontal line?
    back: |-
      Zero, because \(y\) never changes. Its equation looks like \(y = 4\).
      A vertical line, such as \(x = 4\), has an undefined slope.
  - id: card-alg-027
    front: |-
      How can you tell that a table shows a linear function?
    back: |-
      Equal steps in \(x\) give equal steps in \(y\).
      For \(x = 1, 2, 3\), the values \(y = 5, 8, 11\) rise by 3 each time, so the slope is 3.
  - id: card-alg-028
    front: |-
      How do you test whether a point solves a system of inequalities?
    back: |-
      Substitute it into each inequality. All must be true.
      The point \((1, 4)\) satisfies \(y > 2x\) but not \(x + y < 5\), so it isn’t a solution of that system.
  - id: card-alg-029
    front: |-
      Which region is the graph of \(y > mx + b\)?
    back: |-
      The region above the line. The line is dashed because its points aren’t included. With \(\ge\) the line is solid, and with \(<\) or \(\le\) the region is below.
  - id: card-alg-030
    front: |-
      Write an equation: \(x\) pens at $2 each and \(y\) notebooks at $5 each cost $36.
    back: |-
      \[2x + 5y = 36\]
      Each term is a price times a quantity, so \(2x\) is the total spent on pens.
  - id: card-alg-031
    front: |-
      Translate: “7 less than twice \(n\)”
    back: |-
      \[2n - 7\]
      “Less than” reverses the order of the words: start with \(2n\) and take away 7.
  - id: card-alg-032
    front: |-
      If \(2x + 3 = 10\), what is the fast way to find \(6x + 9\)?
    back: |-
      Scale the whole expression instead of solving for \(x\).
      \[6x + 9 = 3(2x + 3)\]
      So the value is \(3 \cdot 10 = 30\).
  - id: card-alg-033
    front: |-
      A system question asks for \(x + y\). What shortcut should you try?
    back: |-
      Add or subtract the equations.
      \[3x + 2y = 11\]
      \[2x + 3y = 9\]
      Adding gives \(5x + 5y = 20\), so \(x + y = 4\).
  - id: card-alg-034
    front: |-
      Calculator: how do you see the solutions of a system of inequalities?
    back: |-
      Type each inequality in its own row. The solutions lie where the shaded regions overlap. To test a point, type it in another row, such as \((2, 3)\).
  - id: card-alg-035
    front: |-
      A rental costs $30 for the first day and $12 for each extra day. What is the cost of \(d\) days?
    back: |-
      \[30 + 12(d - 1)\]
      The first day is already paid for, so only \(d - 1\) days cost $12. This simplifies to \(12d + 18\) dollars.
  - id: card-alg-036
    front: |-
      Tickets cost $8 and you have $55. How do you find the most you can buy?
    back: |-
      Solve \(8n \le 55\) to get \(n \le 6.875\), then round down to **6**.
      Round down to stay within a limit. Round up to reach a minimum.
  - id: card-alg-037
    front: |-
      How do you find \(b\) in \(y = mx + b\) from the slope and one point?
    back: |-
      Substitute the point and solve.
      With slope \(-2\) and the point \((3, 1)\), you get \(1 = -6 + b\), so \(b = 7\).
  - id: card-alg-038
    front: |-
      Calculator: how do you explore an unknown constant, as in \(y = kx + 2\)?
    back: |-
      Type the equation and drag the slider that appears for \(k\) until the graph meets the condition. To confirm an exact value, type it in another row, such as \(k = 1.5\).
