subskill: Right triangles and trigonometry
questions:
  - id: trg-001
    difficulty: easy
    topic: pythagorean-side
    figure:
      kind: geometry
      description: A right triangle has legs of length 5 and 9. Its hypotenuse is labeled c.
      toScale: true
      points: {_A: [0, 0], _B: [9, 0], _C: [0, 5]}
      paths: [[_A, _B, _C, _A]]
      sides: [{between: [_A, _B], text: 9}, {between: [_A, _C], text: 5}, {between: [_B, _C], text: c}]
      angles: [{at: [_B, _A, _C], right: true}]
    stem: |-
      In the right triangle shown, what is the value of \(c\)?
    choices:
      - text: '\(\sqrt{14}\)'
        mistake: |-
          This adds 5 and 9 without squaring them first. The result is less than 4, yet the hypotenuse must be longer than either leg.
      - text: '\(\sqrt{56}\)'
        mistake: |-
          This subtracts the squares, \(81 - 25\). You subtract to find a missing leg, but \(c\) is opposite the right angle, so the squares are added.
      - text: '\(\sqrt{106}\)'
        correct: true
      - text: '14'
        mistake: |-
          This is the sum of the two legs. The straight path along the hypotenuse is always shorter than the path along both legs.
    check: 'answer^2 == 5^2 + 9^2'
    rationale: |-
      The side labeled \(c\) is opposite the right angle, so it is the hypotenuse. By the Pythagorean theorem, its square equals the sum of the squares of the legs.
      \[c^2 = 5^2 + 9^2 = 106\]
      A length is positive, so take the positive square root.
      \[c = \sqrt{106}\]
      That is about 10.3, a little more than the longer leg, as it should be.

  - id: trg-002
    difficulty: easy
    topic: pythagorean-side
    figure:
      kind: geometry
      description: Triangle DEF has a right angle at E. Side DE has length 35 and side DF has length 37.
      toScale: true
      points: {D: [0, 0], E: [35, 0], F: [35, 12]}
      paths: [[D, E, F, D]]
      sides: [{between: [D, E], text: 35}, {between: [D, F], text: 37}]
      angles: [{at: [D, E, F], right: true}]
    stem: |-
      What is the length of side \(EF\) in triangle \(DEF\) shown?
    answers: ['12']
    check: 'answer > 0 and answer^2 + 35^2 == 37^2'
    rationale: |-
      Find the hypotenuse first. It is \(DF\), the side opposite the right angle, so 37 stands alone on one side of the Pythagorean theorem.
      \[EF^2 + 35^2 = 37^2\]
      Because the missing side is a leg, subtract to isolate its square.
      \[EF^2 = 1{,}369 - 1{,}225 = 144\]
      The positive square root of 144 is 12, so side \(EF\) has length 12.

  - id: trg-003
    difficulty: medium
    topic: pythagorean-side
    figure:
      kind: geometry
      description: Triangle KLM has a right angle at L. Side KM has length 6 times the square root of 3, and side KL has length 2 times the square root of 7.
      toScale: true
      points: {K: [0, 0], L: [2.694, 4.554], M: [10.392, 0]}
      paths: [[K, L, M, K]]
      sides: [{between: [K, M], text: 6√3}, {between: [K, L], text: 2√7}]
      angles: [{at: [K, L, M], right: true}]
    stem: |-
      Right triangle \(KLM\) is shown. Which of the following is equal to \(LM\)?
    choices:
      - text: '2'
        mistake: |-
          This squares the radicals but not the numbers in front of them, giving \(18 - 14 = 4\). Squaring \(6\sqrt{3}\) gives \(36 \cdot 3\), not \(6 \cdot 3\).
      - text: '\(4\sqrt{2}\)'
        mistake: |-
          This uses only the numbers in front of the radicals, giving \(36 - 4 = 32\). The radicals are part of the lengths and must be squared too.
      - text: '\(4\sqrt{5}\)'
        correct: true
      - text: '\(2\sqrt{34}\)'
        mistake: |-
          This adds the squares, \(108 + 28 = 136\), as if \(LM\) were the hypotenuse. The right angle is at \(L\), so the hypotenuse is \(KM\).
    check: 'answer^2 + (2*sqrt(7))^2 == (6*sqrt(3))^2'
    rationale: |-
      The right angle is at \(L\), so \(KM\) is the hypotenuse even though it is drawn as the base. To square each given length, square both the number in front and the radical.
      \[KM^2 = 36 \cdot 3 = 108\]
      \[KL^2 = 4 \cdot 7 = 28\]
      Subtract to find the square of the missing leg, then take the perfect square 16 out of the radical.
      \[LM = \sqrt{80} = 4\sqrt{5}\]

  - id: trg-004
    difficulty: medium
    topic: complementary-angle-equation
    stem: |-
      Two acute angles have measures \((3x + 7)°\) and \((5x - 13)°\). The sine of the first angle is equal to the cosine of the second angle. What is the value of \(x\)?
    choices:
      - text: '10'
        mistake: |-
          This sets the two angle measures equal, making both \(37°\). The sine and cosine of \(37°\) are different; it is the ratios that are equal, not the angles.
      - text: '12'
        correct: true
      - text: '23.25'
        mistake: |-
          This makes the measures add to \(180°\) instead of \(90°\). The second angle would then measure \(103.25°\), which is not acute.
      - text: '43'
        mistake: |-
          This is the measure of the first angle, in degrees. The question asks for the value of \(x\) that produces that measure.
    check: '5*answer - 13 < 90 and sin((3*answer + 7)*pi/180) == cos((5*answer - 13)*pi/180)'
    rationale: |-
      The sine of an acute angle equals the cosine of its complement, because in a right triangle the leg opposite one acute angle is adjacent to the other. So the two measures add to \(90°\).
      \[(3x + 7) + (5x - 13) = 90\]
      Combine like terms and solve.
      \[8x - 6 = 90\]
      \[x = 12\]
      The angles measure \(43°\) and \(47°\), which are acute and complementary.

  - id: trg-005
    difficulty: hard
    topic: complementary-angle-equation
    stem: |-
      In triangle \(ABC\), the measures of angles \(A\), \(B\), and \(C\) are \((3n + k)°\), \((n + 2k)°\), and \((5n + 2k + 2)°\), respectively, where \(n\) and \(k\) are constants. If angles \(A\) and \(B\) are acute and \(\sin A = \cos B\), what is the value of \(k\)?
    answers: ['14']
    check: 'n = (180 - 2 - 5*answer)/9; sin((3*n + answer)*pi/180) == cos((n + 2*answer)*pi/180)'
    rationale: |-
      Two unknowns call for two equations. Since \(A\) and \(B\) are acute and \(\sin A = \cos B\), these angles are complementary. Adding their measures gives the first equation.
      \[4n + 3k = 90\]
      The angles of a triangle total \(180°\), so angle \(C\) must measure the remaining \(90°\). Subtracting 2 from both sides of \(5n + 2k + 2 = 90\) gives the second.
      \[5n + 2k = 88\]
      To eliminate \(n\), multiply the first equation by 5 and the second by 4, then subtract.
      \[15k - 8k = 450 - 352\]
      \[k = 14\]
      Then \(n = 12\), and the angles measure \(50°\), \(40°\), and \(90°\).

  - id: trg-006
    difficulty: hard
    topic: complementary-angle-equation
    stem: |-
      \[\sin R = \frac{k}{7}\]
      \[\cos S = \frac{3k - 6}{k + 4}\]
      The given equations are true for triangle \(RST\), where angle \(T\) is a right angle and \(k\) is a constant. What is the value of \(\tan S\)?
    choices:
      - text: '\(\frac{3}{7}\)'
        mistake: |-
          This is the shared value of \(\sin R\) and \(\cos S\). The tangent compares the two legs, so you still need to find the second leg.
      - text: '\(\frac{3\sqrt{10}}{20}\)'
        mistake: |-
          This equals \(\frac{3}{2\sqrt{10}}\), which is \(\tan R\). The leg of 3 units is opposite angle \(R\) but adjacent to angle \(S\), so it belongs in the denominator.
      - text: '\(\frac{2\sqrt{10}}{7}\)'
        mistake: |-
          This divides the leg opposite angle \(S\) by the hypotenuse, which gives \(\sin S\). For the tangent, divide by the adjacent leg.
      - text: '\(\frac{2\sqrt{10}}{3}\)'
        correct: true
    check: 'k = 7*cos(atan(answer)); k/7 == (3*k - 6)/(k + 4)'
    rationale: |-
      Angles \(R\) and \(S\) are complementary, so \(\sin R = \cos S\). Set the two fractions equal and cross multiply.
      \[k(k + 4) = 7(3k - 6)\]
      \[k^2 - 17k + 42 = 0\]
      \[(k - 3)(k - 14) = 0\]
      If \(k = 14\), then \(\sin R = 2\), which is impossible because a leg is shorter than the hypotenuse. So \(k = 3\) and \(\cos S = \frac{3}{7}\). Take the leg adjacent to \(S\) as 3 and the hypotenuse as 7, and find the opposite leg.
      \[\sqrt{7^2 - 3^2} = 2\sqrt{10}\]
      Tangent is opposite over adjacent, so \(\tan S = \frac{2\sqrt{10}}{3}\).

  - id: trg-007
    difficulty: easy
    topic: read-trig-ratio
    figure:
      kind: geometry
      description: Triangle ABC has a right angle at C, with AC = 21, BC = 20 and AB = 29.
      toScale: true
      points: {A: [0, 0], C: [21, 0], B: [21, 20]}
      paths: [[A, C, B, A]]
      sides: [{between: [A, C], text: 21}, {between: [C, B], text: 20}, {between: [A, B], text: 29}]
      angles: [{at: [A, C, B], right: true}]
    stem: |-
      For triangle \(ABC\) shown, what is the value of \(\sin A\)?
    choices:
      - text: '\(\frac{20}{29}\)'
        correct: true
      - text: '\(\frac{21}{29}\)'
        mistake: |-
          This uses the leg that touches angle \(A\), so it is \(\cos A\). Sine uses the leg across the triangle from the angle.
      - text: '\(\frac{20}{21}\)'
        mistake: |-
          This divides the opposite leg by the adjacent leg, which gives \(\tan A\). The denominator of a sine is the hypotenuse.
      - text: '\(\frac{29}{20}\)'
        mistake: |-
          This has the correct two sides upside down. The hypotenuse goes in the denominator, so the sine of an acute angle is less than 1.
    check: 'answer == sin(atan2(20, 21))'
    rationale: |-
      The sine of an acute angle in a right triangle is the length of the opposite leg divided by the length of the hypotenuse. The leg that does not touch angle \(A\) is \(BC\), and the hypotenuse, across from the right angle, is \(AB\).
      \[\sin A = \frac{BC}{AB} = \frac{20}{29}\]
      Naming the sides from the angle’s point of view before you write a fraction prevents most mix-ups.

  - id: trg-008
    difficulty: easy
    topic: read-trig-ratio
    figure:
      kind: geometry
      description: A right triangle has legs of length 28 and 45 and a hypotenuse of length 53. The angle between the sides of length 28 and 53 measures x degrees.
      toScale: true
      points: {_A: [0, 28], _B: [45, 28], _C: [0, 0]}
      paths: [[_A, _B, _C, _A]]
      sides: [{between: [_A, _B], text: 45}, {between: [_A, _C], text: 28}, {between: [_B, _C], text: 53}]
      angles: [{at: [_B, _A, _C], right: true}, {at: [_A, _C, _B], text: x°}]
    stem: |-
      The figure shows the side lengths of a right triangle. What is the tangent of the angle that measures \(x°\)?
    choices:
      - text: '\(\frac{28}{53}\)'
        mistake: |-
          This is the adjacent leg over the hypotenuse, which is the cosine of the marked angle. Tangent does not use the hypotenuse.
      - text: '\(\frac{28}{45}\)'
        mistake: |-
          This is adjacent over opposite, the reverse of the correct order. It gives the tangent of the triangle’s other acute angle.
      - text: '\(\frac{45}{53}\)'
        mistake: |-
          The numerator is correct, but dividing by the hypotenuse gives the sine of the marked angle. Tangent divides by the adjacent leg.
      - text: '\(\frac{45}{28}\)'
        correct: true
    check: 'answer == tan(acos(28/53))'
    rationale: |-
      Tangent compares the two legs: opposite divided by adjacent. The marked angle is formed by the hypotenuse, 53, and the leg of length 28, so 28 is the adjacent leg. The remaining leg, 45, is opposite the angle.
      \[\tan x° = \frac{45}{28}\]
      Unlike a sine or a cosine, a tangent can be greater than 1.

  - id: trg-009
    difficulty: easy
    topic: read-trig-ratio
    figure:
      kind: geometry
      description: Triangle FGH has a right angle at G, with FG = n, GH = m and FH = 11.
      toScale: true
      points: {F: [11, 0], G: [3.273, 5.029], H: [0, 0]}
      paths: [[F, G, H, F]]
      sides: [{between: [F, G], text: n}, {between: [G, H], text: m}, {between: [F, H], text: 11}]
      angles: [{at: [F, G, H], right: true}]
    stem: |-
      Which expression represents \(\cos F\) in the right triangle shown?
    choices:
      - text: '\(\frac{m}{11}\)'
        mistake: |-
          The leg of length \(m\) is opposite angle \(F\), so this ratio is \(\sin F\). Cosine uses the leg that touches the angle.
      - text: '\(\frac{m}{n}\)'
        mistake: |-
          This compares the opposite leg with the adjacent leg, so it is \(\tan F\). A cosine has the hypotenuse as its denominator.
      - text: '\(\frac{n}{11}\)'
        correct: true
      - text: '\(\frac{11}{n}\)'
        mistake: |-
          This treats the bottom side as the adjacent leg and the slanted side as the hypotenuse. The hypotenuse is the side opposite the right angle, however the triangle is turned.
    check: '11*valueAt({n: 6, m: sqrt(11^2 - 6^2)}) == 6'
    rationale: |-
      Cosine is the adjacent leg divided by the hypotenuse. The right angle is at \(G\), so the hypotenuse is \(FH\), with length 11. Of the two sides that meet at \(F\), the one that is not the hypotenuse is the adjacent leg. That is \(FG\), with length \(n\).
      \[\cos F = \frac{FG}{FH} = \frac{n}{11}\]

  - id: trg-010
    difficulty: hard
    topic: trig-ratio-perimeter-area
    stem: |-
      In triangle \(ABC\), angle \(C\) is a right angle and \(\tan A = \frac{5}{12}\). Point \(D\) lies on \(\overline{AB}\) such that \(\overline{CD}\) is perpendicular to \(\overline{AB}\). The perimeter of triangle \(ACD\) is 42 greater than the perimeter of triangle \(BCD\). What is the length of \(\overline{AB}\)?
    answers: ['169/5']
    check: 't = atan(5/12); ac = answer*cos(t); bc = answer*sin(t); (ac + ac*cos(t)) - (bc + bc*sin(t)) == 42'
    rationale: |-
      Since \(\tan A = \frac{5}{12}\), let \(BC = 5t\) and \(AC = 12t\), so \(AB = 13t\) and the perimeter of triangle \(ABC\) is \(30t\).
      Each small triangle has a right angle and shares an acute angle with triangle \(ABC\), so both are similar to it. Their hypotenuses are \(12t\) and \(5t\), so their scale factors are \(\frac{12}{13}\) and \(\frac{5}{13}\). Perimeters scale by the same factors.
      \[\frac{12}{13}(30t) - \frac{5}{13}(30t) = 42\]
      \[\frac{210t}{13} = 42\]
      \[t = 2.6\]
      The question asks for the hypotenuse of the large triangle.
      \[AB = 13(2.6) = 33.8\]

  - id: trg-011
    difficulty: hard
    topic: trig-ratio-perimeter-area
    stem: |-
      Triangle \(JKL\) has an area of \(90\sqrt{6}\) square units. If \(JK = KL\) and \(\cos J = \frac{5}{7}\), what is the perimeter, in units, of triangle \(JKL\)?
    choices:
      - text: '57'
        mistake: |-
          This adds \(21 + 21 + 15\). The leg of length 15 reaches only from \(J\) to the foot of the altitude, so it is half of the base.
      - text: '72'
        correct: true
      - text: '\(72\sqrt{2}\)'
        mistake: |-
          This gives the whole area to just one of the two right triangles, leading to \(t^2 = 18\). Each right triangle has only half of the area.
      - text: '216'
        mistake: |-
          This uses 9 as the scale factor. The base and the height each contain a factor of \(t\), so the area equation gives \(t^2 = 9\), not \(t = 9\).
    check: 's = answer/(2 + 2*5/7); (s*5/7)*s*sin(acos(5/7)) == 90*sqrt(6)'
    rationale: |-
      The triangle is isosceles, and no right angle is given. Make one by drawing the altitude from \(K\), which bisects base \(JL\). Since \(\cos J = \frac{5}{7}\), let half the base be \(5t\) and \(JK = 7t\). The Pythagorean theorem gives the height.
      \[\sqrt{49t^2 - 25t^2} = 2t\sqrt{6}\]
      The full base is \(10t\). Use the area to find \(t\).
      \[\frac{1}{2}(10t)(2t\sqrt{6}) = 90\sqrt{6}\]
      \[t^2 = 9\]
      So \(t = 3\), the sides are 21, 21, and 30, and the perimeter is 72.

  - id: trg-012
    difficulty: hard
    topic: trig-ratio-perimeter-area
    stem: |-
      \[\sin P + \cos P = \frac{4}{3}\]
      The given equation is true for acute angle \(P\) of a right triangle. The perimeter of the triangle is 42 centimeters. What is the area, in square centimeters, of the triangle?
    choices:
      - text: '63'
        correct: true
      - text: '72'
        mistake: |-
          This splits the legs’ total of 24 into 12 and 12. Those legs would have a hypotenuse of \(12\sqrt{2}\), not the required 18.
      - text: '126'
        mistake: |-
          This is \(ab\), the product of the two legs. A right triangle covers half of the rectangle with those sides, so divide by 2.
      - text: '252'
        mistake: |-
          This is \(24^2 - 18^2\), which equals \(2ab\). The area is \(\frac{1}{2}ab\), so this value is four times as large as the area.
    check: 'p = asin((4/3)/sqrt(2)) - pi/4; c = 42/(1 + sin(p) + cos(p)); answer == c*sin(p)*c*cos(p)/2'
    rationale: |-
      Call the legs \(a\) and \(b\) and the hypotenuse \(c\). The sine and cosine are \(\frac{a}{c}\) and \(\frac{b}{c}\), so the equation says that \(a + b = \frac{4}{3}c\). Substitute this into the perimeter.
      \[\frac{4}{3}c + c = 42\]
      So \(c = 18\) and \(a + b = 24\). The area needs only the product of the legs, which appears when you square their sum.
      \[a^2 + b^2 + 2ab = 576\]
      By the Pythagorean theorem, \(a^2 + b^2 = 18^2 = 324\).
      \[2ab = 252\]
      \[\frac{1}{2}ab = 63\]

  - id: trg-013
    difficulty: easy
    topic: special-triangle-side
    figure:
      kind: geometry
      description: Triangle PQR has a right angle at Q and a 30 degree angle at P. Side PR has length 22.
      toScale: true
      points: {P: [19.053, 0], Q: [0, 0], R: [0, 11]}
      paths: [[P, Q, R, P]]
      sides: [{between: [P, R], text: 22}]
      angles: [{at: [P, Q, R], right: true}, {at: [Q, P, R], text: 30°}]
    stem: |-
      In the figure, triangle \(PQR\) is a right triangle. What is the length of \(\overline{QR}\)?
    choices:
      - text: '11'
        correct: true
      - text: '\(11\sqrt{2}\)'
        mistake: |-
          This divides the hypotenuse by \(\sqrt{2}\), which is the rule for a triangle with two \(45°\) angles. This triangle’s acute angles are \(30°\) and \(60°\).
      - text: '\(11\sqrt{3}\)'
        mistake: |-
          This is the length of the longer leg, \(PQ\), which is opposite the \(60°\) angle. Side \(QR\) is opposite the \(30°\) angle.
      - text: '44'
        mistake: |-
          This doubles 22 instead of halving it. The side of length 22 is the hypotenuse, so each leg must be shorter than 22.
    check: 'answer == 22*sin(30*pi/180)'
    rationale: |-
      A right triangle with a \(30°\) angle is a 30-60-90 triangle, whose sides are \(x\), \(x\sqrt{3}\), and \(2x\). The shortest side is opposite the \(30°\) angle and is half as long as the hypotenuse. Here that side is \(QR\), and the hypotenuse is \(PR\), so divide 22 by 2.
      \[QR = \frac{22}{2} = 11\]

  - id: trg-014
    difficulty: medium
    topic: special-triangle-side
    figure:
      kind: geometry
      description: A right triangle has a 45 degree angle and a hypotenuse of length 10 times the square root of 6. The leg opposite the 45 degree angle is labeled y.
      toScale: true
      points: {_A: [0, 0], _B: [12.247, 12.247], _C: [24.494, 0]}
      paths: [[_A, _B, _C, _A]]
      sides: [{between: [_A, _C], text: 10√6}, {between: [_B, _C], text: y}]
      angles: [{at: [_A, _B, _C], right: true}, {at: [_C, _A, _B], text: 45°}]
    stem: |-
      One side length and two angles of a triangle are marked in the figure. What is the value of \(y\)?
    choices:
      - text: '\(5\sqrt{6}\)'
        mistake: |-
          This halves the hypotenuse. A leg is half the hypotenuse only when it is opposite a \(30°\) angle, and this leg is opposite a \(45°\) angle.
      - text: '\(10\sqrt{2}\)'
        mistake: |-
          This divides the hypotenuse by \(\sqrt{3}\), a factor that belongs to the 30-60-90 triangle. With \(45°\) angles, the factor is \(\sqrt{2}\).
      - text: '\(10\sqrt{3}\)'
        correct: true
      - text: '\(20\sqrt{3}\)'
        mistake: |-
          This multiplies by \(\sqrt{2}\), which takes you from a leg to the hypotenuse. You are given the hypotenuse, so divide by \(\sqrt{2}\) instead.
    check: 'answer == 10*sqrt(6)*sin(pi/4)'
    rationale: |-
      With angles of \(90°\) and \(45°\), the third angle is also \(45°\). In such a triangle the hypotenuse is \(\sqrt{2}\) times as long as each leg. The given side is opposite the right angle, so it is the hypotenuse.
      \[y\sqrt{2} = 10\sqrt{6}\]
      Divide both sides by \(\sqrt{2}\), combining the radicals under one root.
      \[y = 10\sqrt{\frac{6}{2}} = 10\sqrt{3}\]

  - id: trg-015
    difficulty: medium
    topic: special-triangle-side
    figure:
      kind: geometry
      description: Triangle UVW has a right angle at V and a 60 degree angle at W. Side UV has length 21.
      toScale: true
      points: {U: [0, 0], V: [21, 0], W: [21, 12.124]}
      paths: [[U, V, W, U]]
      sides: [{between: [U, V], text: 21}]
      angles: [{at: [U, V, W], right: true}, {at: [U, W, V], text: 60°}]
    stem: |-
      The length of the hypotenuse of triangle \(UVW\) shown can be written as \(k\sqrt{3}\), where \(k\) is a constant. What is the value of \(k\)?
    answers: ['14']
    check: 'answer*sqrt(3)*sin(pi/3) == 21'
    rationale: |-
      In a 30-60-90 triangle, work through the shorter leg. The side of length 21 is opposite the \(60°\) angle, so it is the longer leg, \(\sqrt{3}\) times as long as \(VW\). Divide, then multiply the numerator and denominator by \(\sqrt{3}\).
      \[VW = \frac{21}{\sqrt{3}} = 7\sqrt{3}\]
      The hypotenuse is twice the shorter leg.
      \[UW = 14\sqrt{3}\]
      Comparing this with \(k\sqrt{3}\) shows that \(k = 14\).

  - id: trg-016
    difficulty: medium
    topic: similar-triangle-trig
    stem: |-
      Right triangle \(ABC\), with its right angle at \(C\), is dilated by a scale factor of 3 to form triangle \(DEF\), where \(A\), \(B\), and \(C\) correspond to \(D\), \(E\), and \(F\), respectively. If \(\tan A = \frac{12}{35}\), what is the value of \(\cos E\)?
    choices:
      - text: '\(\frac{4}{37}\)'
        mistake: |-
          This triples the hypotenuse but not the leg, giving \(\frac{12}{111}\). A dilation multiplies every side by 3, so the factor cancels from the ratio.
      - text: '\(\frac{12}{37}\)'
        correct: true
      - text: '\(\frac{35}{37}\)'
        mistake: |-
          This is \(\cos A\), which equals \(\cos D\). Angle \(E\) corresponds to angle \(B\), whose adjacent leg is the shorter one.
      - text: '\(\frac{36}{37}\)'
        mistake: |-
          This multiplies the cosine by the scale factor. A dilation changes lengths but not angle measures, so the cosine stays the same.
    check: 'answer == cos(pi/2 - atan(12/35))'
    rationale: |-
      A dilation keeps angle measures, so \(\cos E = \cos B\) and the scale factor does not matter. Since \(\tan A = \frac{12}{35}\), take \(BC = 12\) and \(AC = 35\), and find the hypotenuse.
      \[AB = \sqrt{12^2 + 35^2} = 37\]
      The leg opposite angle \(A\) is the leg adjacent to angle \(B\), so it goes in the numerator of the cosine.
      \[\cos E = \cos B = \frac{12}{37}\]

  - id: trg-017
    difficulty: medium
    topic: similar-triangle-trig
    stem: |-
      Triangles \(JKL\) and \(PQR\) are similar. Angles \(K\) and \(Q\) are right angles, and angle \(L\) is congruent to angle \(R\). Given that \(\sin L = 0.28\) and \(PR = 75\), what is the length of \(\overline{QR}\)?
    answers: ['72']
    check: 'answer == 75*cos(asin(0.28))'
    rationale: |-
      Congruent angles have equal sines, so \(\sin R = 0.28\). In triangle \(PQR\), the hypotenuse is \(PR\) and the leg opposite angle \(R\) is \(PQ\). Multiply the hypotenuse by the sine to find that leg.
      \[PQ = 0.28(75) = 21\]
      The question asks for the other leg, the one adjacent to angle \(R\), so finish with the Pythagorean theorem.
      \[QR = \sqrt{75^2 - 21^2} = 72\]

  - id: trg-018
    difficulty: hard
    topic: similar-triangle-trig
    stem: |-
      Triangle \(ABC\) has a right angle at \(C\), and \(AB = 21\). Point \(D\) lies on \(\overline{AB}\) and point \(E\) lies on \(\overline{AC}\) such that \(AD = 10\) and angle \(ADE\) is a right angle. The area of triangle \(ADE\) is \(\frac{4}{5}\) of the area of quadrilateral \(BCED\). What is the sine of angle \(AED\)?
    choices:
      - text: '\(\frac{10}{21}\)'
        mistake: |-
          This divides \(AD\) by \(AB\), mixing a leg of the small triangle with the hypotenuse of the large one. Both sides in a sine must come from the same triangle.
      - text: '\(\frac{2}{3}\)'
        mistake: |-
          This is the scale factor between the two triangles. It compares corresponding sides of different triangles, while a sine compares two sides of one triangle.
      - text: '\(\frac{2\sqrt{6}}{7}\)'
        mistake: |-
          This is \(\sin A\), or \(\frac{DE}{AE}\). Angle \(AED\) has its vertex at \(E\) and corresponds to angle \(B\), so its opposite leg is \(AD\).
      - text: '\(\frac{5}{7}\)'
        correct: true
    check: 'b = asin(answer); smallArea = 10*(10/tan(b))/2; totalArea = 21*sin(b)*21*cos(b)/2; smallArea == 4/5*(totalArea - smallArea)'
    rationale: |-
      Triangles \(ADE\) and \(ACB\) share angle \(A\) and each has a right angle, so they are similar, with angle \(AED\) corresponding to angle \(B\).
      If the small triangle’s area is 4 parts, the quadrilateral’s is 5 parts and the large triangle’s is 9 parts. The scale factor is the square root of the area ratio.
      \[\sqrt{\frac{4}{9}} = \frac{2}{3}\]
      Leg \(AD\) corresponds to leg \(AC\), not to \(AB\).
      \[AC = 10 \cdot \frac{3}{2} = 15\]
      Corresponding angles have equal sines, so find the sine in the large triangle.
      \[\sin B = \frac{15}{21} = \frac{5}{7}\]

  - id: trg-019
    difficulty: easy
    topic: diagonal-distance-context
    context: true
    stem: |-
      A rectangular water polo pool is 25 meters long and 20 meters wide. During a drill, a player swims in a straight line from one corner of the pool to the opposite corner. Which of the following is closest to the distance, in meters, the player swims?
    choices:
      - text: '15'
        mistake: |-
          This subtracts the squares, treating the 25-meter side as the hypotenuse. The diagonal is the hypotenuse, and it is longer than either side of the pool.
      - text: '22.5'
        mistake: |-
          This averages the length and the width. A corner-to-corner swim must be longer than the 25-meter length of the pool, not between the two dimensions.
      - text: '32'
        correct: true
      - text: '45'
        mistake: |-
          This adds the length and the width, which measures a route along two edges of the pool. The player takes the shorter, straight route.
    check: 'abs(answer - sqrt(25^2 + 20^2)) < 0.5'
    rationale: |-
      The corners of a rectangle are right angles, so the player’s path is the hypotenuse of a right triangle whose legs are the pool’s length and width. Call the distance \(d\) and apply the Pythagorean theorem.
      \[d^2 = 25^2 + 20^2 = 1{,}025\]
      Take the square root to get the distance.
      \[d = \sqrt{1{,}025} \approx 32.02\]
      The player swims about 32 meters.

  - id: trg-020
    difficulty: easy
    topic: diagonal-distance-context
    context: true
    stem: |-
      A dogsled team leaves its camp and travels across level ground 32 kilometers due north and then 24 kilometers due east, where it stops. What is the straight-line distance, in kilometers, between the team and its camp?
    answers: ['40']
    check: 'answer == sqrt(32^2 + 24^2)'
    rationale: |-
      North and east are perpendicular, so the two parts of the trip are the legs of a right triangle. The straight line back to camp is its hypotenuse, \(d\).
      \[d^2 = 32^2 + 24^2 = 1{,}600\]
      \[d = 40\]
      You can also notice that 24 and 32 are 8 times 3 and 8 times 4. The triangle is an enlarged 3-4-5 triangle, so the distance is 8 times 5, or 40 kilometers.

  - id: trg-021
    difficulty: medium
    topic: diagonal-distance-context
    context: true
    stem: |-
      A 65-foot rope joins a lobster trap to a buoy floating on the water’s surface, and a current keeps the rope straight. The trap, which does not move, is 52 feet below the surface at low tide and 60 feet below the surface at high tide. How many feet greater is the horizontal distance between the buoy and the trap at low tide than at high tide?
    choices:
      - text: '8'
        mistake: |-
          This is the change in depth, \(60 - 52\). The squares of the legs have a constant sum, but the legs themselves do not change by equal amounts.
      - text: '14'
        correct: true
      - text: '25'
        mistake: |-
          This is the horizontal distance at high tide alone. To compare the two tides, subtract it from the horizontal distance at low tide.
      - text: '39'
        mistake: |-
          This is the horizontal distance at low tide alone. The question asks how much greater that is than the distance at high tide.
    check: 'answer == sqrt(65^2 - 52^2) - sqrt(65^2 - 60^2)'
    rationale: |-
      At each tide, the rope is the hypotenuse of a right triangle whose legs are the depth and the horizontal distance. Use the Pythagorean theorem to find the horizontal leg at low tide.
      \[\sqrt{65^2 - 52^2} = 39\]
      The rope is the same length at high tide, so repeat with the new depth.
      \[\sqrt{65^2 - 60^2} = 25\]
      The horizontal distance is \(39 - 25 = 14\) feet greater at low tide.

  - id: trg-022
    difficulty: medium
    topic: equilateral-hexagon-measures
    context: true
    stem: |-
      In a mosaic floor, six identical tiles shaped like equilateral triangles fit together, with no gaps or overlaps, to form a regular hexagon. The perimeter of the hexagon is 48 centimeters. What is the area, in square centimeters, of the hexagon?
    choices:
      - text: '\(16\sqrt{3}\)'
        mistake: |-
          This is the area of a single triangular tile. The hexagon is made of six of these tiles, so multiply by 6.
      - text: '96'
        mistake: |-
          This uses 4 as each tile’s height. Half of a side, 4, is the shorter leg of the 30-60-90 triangle; the height is the longer leg, \(4\sqrt{3}\).
      - text: '\(96\sqrt{2}\)'
        mistake: |-
          This uses \(4\sqrt{2}\) as each tile’s height, as if the tile’s angles measured \(45°\). Every angle of an equilateral triangle measures \(60°\).
      - text: '\(96\sqrt{3}\)'
        correct: true
    check: 's = 48/6; answer == 6*s*s*sin(pi/3)/2'
    rationale: |-
      Each of the hexagon’s six sides is one side of a tile, so a tile’s sides are \(48 \div 6 = 8\) centimeters long. An altitude splits a tile into two 30-60-90 triangles with shorter leg 4, making the height \(4\sqrt{3}\). Find the area of one tile.
      \[\frac{1}{2}(8)(4\sqrt{3}) = 16\sqrt{3}\]
      Then multiply by the number of tiles.
      \[6(16\sqrt{3}) = 96\sqrt{3}\]

  - id: trg-023
    difficulty: hard
    topic: equilateral-hexagon-measures
    stem: |-
      An equilateral triangle and a regular hexagon have equal areas. The height of the triangle is 18 inches. What is the perimeter, in inches, of the hexagon?
    choices:
      - text: '\(12\sqrt{3}\)'
        mistake: |-
          This divides the triangle’s side by 6 to get a hexagon side of \(2\sqrt{3}\). Dividing an area by 6 divides lengths by only \(\sqrt{6}\).
      - text: '\(18\sqrt{6}\)'
        mistake: |-
          This uses 18 as the triangle’s side length, giving a hexagon side of \(3\sqrt{6}\). The height is 18; the side is longer, \(12\sqrt{3}\).
      - text: '\(36\sqrt{2}\)'
        correct: true
      - text: '\(36\sqrt{3}\)'
        mistake: |-
          This is the perimeter of the triangle. Different shapes with equal areas need not have equal perimeters, and the hexagon encloses this area with a shorter boundary.
    check: 's = answer/6; 6*s^2*sin(pi/3)/2 == 18*(18/sin(pi/3))/2'
    rationale: |-
      The height splits the triangle into two 30-60-90 triangles with longer leg 18. Half of the base is \(\frac{18}{\sqrt{3}} = 6\sqrt{3}\), so the base is \(12\sqrt{3}\) and you can find the area.
      \[\frac{1}{2}(12\sqrt{3})(18) = 108\sqrt{3}\]
      A regular hexagon with side \(s\) is made of six equilateral triangles, each with base \(s\) and height \(\frac{s\sqrt{3}}{2}\). Set their total area equal to the triangle’s.
      \[6 \cdot \frac{s^2\sqrt{3}}{4} = 108\sqrt{3}\]
      \[s^2 = 72\]
      So \(s = 6\sqrt{2}\), and the six sides total \(36\sqrt{2}\) inches.

  - id: trg-024
    difficulty: hard
    topic: equilateral-hexagon-measures
    stem: |-
      Three vertices of regular hexagon \(ABCDEF\) are joined to form equilateral triangle \(ACE\). The total area of the regions that are inside the hexagon but outside triangle \(ACE\) is \(147\sqrt{3}\) square units. What is the height, in units, of triangle \(ACE\)?
    answers: ['21']
    check: 't = answer/sin(pi/3); s = t/(2*sin(pi/3)); 3*s^2*sin(2*pi/3)/2 == 147*sqrt(3)'
    rationale: |-
      The regions outside triangle \(ACE\) are three congruent isosceles triangles, so each has area \(49\sqrt{3}\). One of them, triangle \(ABC\), has two sides of length \(s\) and a \(120°\) angle at \(B\). Its altitude from \(B\) forms two 30-60-90 triangles, so the altitude is \(\frac{s}{2}\) and \(AC = s\sqrt{3}\).
      \[\frac{1}{2}(s\sqrt{3})\left(\frac{s}{2}\right) = 49\sqrt{3}\]
      \[s^2 = 196\]
      So \(s = 14\) and \(AC = 14\sqrt{3}\). The height of an equilateral triangle is half of its side times \(\sqrt{3}\).
      \[7\sqrt{3} \cdot \sqrt{3} = 21\]

  - id: trg-025
    difficulty: easy
    topic: side-from-trig-ratio
    stem: |-
      The hypotenuse of a right triangle has a length of 40. For acute angle \(M\) of this triangle, \(\sin M = \frac{3}{8}\). What is the length of the side opposite angle \(M\)?
    choices:
      - text: '3'
        mistake: |-
          This reads the numerator of the sine as an actual length. The opposite side would be 3 only if the hypotenuse were 8.
      - text: '15'
        correct: true
      - text: '\(5\sqrt{55}\)'
        mistake: |-
          This is the length of the other leg, the one adjacent to angle \(M\). Sine compares the opposite leg with the hypotenuse.
      - text: '\(\frac{320}{3}\)'
        mistake: |-
          This divides 40 by \(\frac{3}{8}\) instead of multiplying. The result is longer than the hypotenuse, which is impossible for a leg.
    check: 'answer/40 == 3/8'
    rationale: |-
      Sine is the opposite side divided by the hypotenuse, so a sine of \(\frac{3}{8}\) means that the opposite side is three-eighths as long as the hypotenuse. Call the opposite side \(x\) and write the ratio.
      \[\frac{x}{40} = \frac{3}{8}\]
      Multiply both sides by 40 to isolate \(x\).
      \[x = 15\]
      As a check, \(\frac{15}{40}\) reduces to \(\frac{3}{8}\).
