domain: Advanced Math
flashcards:
  - id: card-adv-001
    front: |-
      Simplify \(x^a \cdot x^b\).
    back: |-
      \[x^{a + b}\]
      To multiply powers of the same base, add the exponents: \(x^3 \cdot x^4 = x^7\).
  - id: card-adv-002
    front: |-
      Simplify \(\frac{x^a}{x^b}\), where \(x \ne 0\).
    back: |-
      \[x^{a - b}\]
      To divide powers of the same base, subtract the exponents: \(\frac{x^8}{x^2} = x^6\).
  - id: card-adv-003
    front: |-
      Simplify \((x^a)^b\), where \(x > 0\).
    back: |-
      \[x^{ab}\]
      For a power of a power, multiply the exponents. Every factor inside gets the power: \((2x^4)^3 = 8x^{12}\).
  - id: card-adv-004
    front: |-
      Factor \(a^2 - b^2\).
    back: |-
      \[(a + b)(a - b)\]
      This is a difference of squares. For example, \(9x^2 - 25\) is \((3x + 5)(3x - 5)\).
  - id: card-adv-005
    front: |-
      Expand \((a + b)^2\).
    back: |-
      \[a^2 + 2ab + b^2\]
      Don’t lose the middle term. With a minus sign, it turns negative: \((x - 3)^2 = x^2 - 6x + 9\).
  - id: card-adv-006
    front: |-
      What should you look for first when factoring?
    back: |-
      A factor common to every term.
      \[6x^3 + 15x^2 = 3x^2(2x + 5)\]
  - id: card-adv-007
    front: |-
      How do you factor \(x^2 + bx + c\)?
    back: |-
      Find two numbers whose product is \(c\) and whose sum is \(b\).
      For \(x^2 + 2x - 15\), they’re 5 and \(-3\):
      \[(x + 5)(x - 3)\]
  - id: card-adv-008
    front: |-
      How do you solve \((x - 4)(2x + 6) = 0\)?
    back: |-
      Set each factor equal to 0, which gives \(x = 4\) or \(x = -3\).
      This works only when the product equals 0.
  - id: card-adv-009
    front: |-
      What is the quadratic formula?
    back: |-
      For \(ax^2 + bx + c = 0\):
      \[x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}\]
      Move every term to one side before reading off \(a\), \(b\) and \(c\).
  - id: card-adv-010
    front: |-
      How does the discriminant give the number of real solutions of a quadratic equation?
    back: |-
      \[b^2 - 4ac\]
      Positive means two, zero means one, and negative means none.
      For \(x^2 + 6x + 9 = 0\), it’s \(36 - 36 = 0\): one solution.
  - id: card-adv-011
    front: |-
      Calculator: how do you find the zeros of a function?
    back: |-
      Graph it and tap the marked points on the \(x\)-axis, or open Marked points.
      The graph of \(y = x^2 - x - 6\) shows zeros at \(-2\) and 3.
  - id: card-adv-012
    front: |-
      What is the vertex form of a quadratic?
    back: |-
      \[y = a(x - h)^2 + k\]
      The vertex is \((h, k)\). Watch the sign: \(y = (x + 2)^2 - 5\) has its vertex at \((-2, -5)\).
  - id: card-adv-013
    front: |-
      What is the \(x\)-coordinate of the vertex of \(y = ax^2 + bx + c\)?
    back: |-
      \[x = -\frac{b}{2a}\]
      For \(y = x^2 - 6x + 1\), it’s 3. Substitute to get the \(y\)-coordinate, \(-8\).
  - id: card-adv-014
    front: |-
      What does the sign of \(a\) tell you about \(y = ax^2 + bx + c\)?
    back: |-
      If \(a > 0\), the parabola opens upward and its vertex is a minimum. If \(a < 0\), it opens downward and its vertex is a maximum.
  - id: card-adv-015
    front: |-
      How do you locate a parabola’s vertex from its \(x\)-intercepts?
    back: |-
      Average them: the vertex lies halfway between.
      The graph of \(y = (x - 1)(x - 7)\) has intercepts at 1 and 7, so its vertex is at \(x = 4\).
  - id: card-adv-016
    front: |-
      In \(f(x) = a \cdot b^x\), what do \(a\) and \(b\) represent?
    back: |-
      The starting value, \(f(0)\), is \(a\). The output is multiplied by \(b\) each time \(x\) rises by 1.
      So \(f(x) = 50 \cdot 3^x\) starts at 50 and triples at each step.
  - id: card-adv-017
    front: |-
      Write a model: 400 grows by 5% each year for \(t\) years.
    back: |-
      \[400(1.05)^t\]
      The growth factor is 1 plus the rate, written as a decimal.
  - id: card-adv-018
    front: |-
      Write a model: 900 loses 20% of its value each year for \(t\) years.
    back: |-
      \[900(0.8)^t\]
      The decay factor is 1 minus the rate. It’s the share that remains, 80%.
  - id: card-adv-019
    front: |-
      What does a negative exponent mean?
    back: |-
      A reciprocal.
      \[x^{-n} = \frac{1}{x^n}\]
      So \(2^{-3} = \frac{1}{8}\). It doesn’t make the value negative.
  - id: card-adv-020
    front: |-
      Write \(x^{\frac{m}{n}}\) as a radical, where \(x > 0\).
    back: |-
      \[\sqrt[n]{x^m}\]
      The denominator is the root, and the numerator is the power. So \(8^{\frac{2}{3}} = 2^2 = 4\).
  - id: card-adv-021
    front: |-
      What is \(x^0\), where \(x \ne 0\)?
    back: |-
      It equals 1.
      That’s why the graph of \(y = 6 \cdot 2^x + 4\) crosses the \(y\)-axis at \(6 \cdot 1 + 4 = 10\).
  - id: card-adv-022
    front: |-
      Calculator: how do you find the maximum or minimum value of a quadratic?
    back: |-
      Graph it and tap the marked vertex. The \(y\)-coordinate is the maximum or minimum value; the \(x\)-coordinate is where it occurs.
      For \(y = -x^2 + 4x + 1\), the maximum is 5, at \(x = 2\).
  - id: card-adv-023
    front: |-
      Solve \((x - 1)^2 = 25\).
    back: |-
      \(x = 6\) or \(x = -4\)
      Taking a square root gives two cases: \(x - 1 = 5\) and \(x - 1 = -5\).
  - id: card-adv-024
    front: |-
      Solve \(|x - 3| = 8\).
    back: |-
      \(x = 11\) or \(x = -5\)
      The expression inside equals 8 or \(-8\). An absolute value can never equal a negative number.
  - id: card-adv-025
    front: |-
      What is the sum of the solutions of \(ax^2 + bx + c = 0\)?
    back: |-
      \[-\frac{b}{a}\]
      For \(2x^2 - 10x + 3 = 0\), the sum is \(\frac{10}{2} = 5\), with no solving needed.
  - id: card-adv-026
    front: |-
      What is the product of the solutions of \(ax^2 + bx + c = 0\)?
    back: |-
      \[\frac{c}{a}\]
      For \(3x^2 + 11x + 6 = 0\), the product is \(\frac{6}{3} = 2\).
  - id: card-adv-027
    front: |-
      How do you complete the square for \(x^2 + bx\)?
    back: |-
      Add and subtract the square of half of \(b\).
      Half of 8 is 4, so:
      \[x^2 + 8x = (x + 4)^2 - 16\]
  - id: card-adv-028
    front: |-
      How does the graph of \(y = f(x) + k\) compare with that of \(y = f(x)\)?
    back: |-
      It’s shifted up \(k\) units, or down if \(k\) is negative.
      The graph of \(y = x^2 - 3\) is the graph of \(y = x^2\) moved down 3.
  - id: card-adv-029
    front: |-
      How does the graph of \(y = f(x - h)\) compare with that of \(y = f(x)\)?
    back: |-
      It’s shifted right \(h\) units, or left if \(h\) is negative.
      So \(f(x - 2)\) moves the graph right 2, and \(f(x + 2)\) moves it left 2.
  - id: card-adv-030
    front: |-
      How does the graph of \(y = -f(x)\) compare with that of \(y = f(x)\)?
    back: |-
      It’s reflected across the \(x\)-axis: \((2, 5)\) becomes \((2, -5)\).
      By contrast, \(y = f(-x)\) is a reflection across the \(y\)-axis.
  - id: card-adv-031
    front: |-
      If \(p(5) = 0\) for a polynomial \(p\), what must be a factor of \(p(x)\)?
    back: |-
      \[x - 5\]
      Each zero \(r\) gives a factor \(x - r\) and an \(x\)-intercept at \((r, 0)\).
  - id: card-adv-032
    front: |-
      What is an *extraneous* solution?
    back: |-
      A value your algebra produces that fails in the original equation.
      Squaring \(\sqrt{x + 2} = x\) leads to 2 and \(-1\), but only 2 works. Always check after squaring.
  - id: card-adv-033
    front: |-
      Calculator: how do you check that two expressions are equivalent?
    back: |-
      Graph each in its own row. Equivalent expressions draw the same curve and have matching values in their tables. One input with different outputs proves they aren’t equivalent.
  - id: card-adv-034
    front: |-
      Write a model: 60 doubles every 5 hours for \(t\) hours.
    back: |-
      \[60 \cdot 2^{\frac{t}{5}}\]
      Divide the time by the doubling period to count the doublings. After 10 hours, there are two, giving 240.
  - id: card-adv-035
    front: |-
      Where is a rational expression undefined?
    back: |-
      Wherever its denominator is 0.
      The expression \(\frac{x + 1}{x - 4}\) is undefined at \(x = 4\), so 4 can’t solve an equation that contains it.
  - id: card-adv-036
    front: |-
      What can you cancel in a rational expression?
    back: |-
      Only factors of the whole numerator and the whole denominator, so factor first. For \(x \ne 0\):
      \[\frac{x^2 + 3x}{x} = x + 3\]
  - id: card-adv-037
    front: |-
      How do you add \(\frac{a}{b} + \frac{c}{d}\)?
    back: |-
      Use a common denominator.
      \[\frac{ad + bc}{bd}\]
      For example, \(\frac{1}{x} + \frac{2}{3} = \frac{3 + 2x}{3x}\).
  - id: card-adv-038
    front: |-
      How do you find where a line meets a parabola, by hand?
    back: |-
      Set their expressions for \(y\) equal and solve the quadratic.
      For \(y = x^2\) and \(y = x + 6\), solving \(x^2 - x - 6 = 0\) gives \(x = 3\) and \(x = -2\).
  - id: card-adv-039
    front: |-
      A nonvertical line meets a parabola exactly once. How do you find an unknown constant?
    back: |-
      Combine the equations and set the discriminant to 0.
      For \(y = x^2 + k\) and \(y = 4x\), you get \(x^2 - 4x + k = 0\). So \(16 - 4k = 0\), and \(k = 4\).
  - id: card-adv-040
    front: |-
      Two polynomials are equal for all \(x\). What does that tell you?
    back: |-
      Their matching coefficients are equal.
      If \(ax^2 + 7x\) equals \(3x^2 + bx\) for all \(x\), then \(a = 3\) and \(b = 7\).
  - id: card-adv-041
    front: |-
      How do you solve \(2^{x + 1} = 8^x\) by hand?
    back: |-
      Write both sides with the same base, then set the exponents equal.
      Since \(8^x = 2^{3x}\), you get \(x + 1 = 3x\), so \(x = \frac{1}{2}\).
  - id: card-adv-042
    front: |-
      How do you simplify a square root such as \(\sqrt{72}\)?
    back: |-
      Pull out the largest perfect-square factor.
      \[\sqrt{72} = \sqrt{36 \cdot 2} = 6\sqrt{2}\]
      Roots split over products, but not over sums.
  - id: card-adv-043
    front: |-
      How do you isolate \(r\) in \(A = 4r^2 + c\), where \(r > 0\)?
    back: |-
      Undo the operations in reverse order: subtract \(c\), divide by 4, then take the square root.
      \[r = \sqrt{\frac{A - c}{4}}\]
  - id: card-adv-044
    front: |-
      Calculator: how do you evaluate a function at a given input?
    back: |-
      Define it in one row, then use it in another.
      Type \(f(x) = 2x^2 - 3\), then \(f(4)\), to get 29.
