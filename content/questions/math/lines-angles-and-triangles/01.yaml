subskill: Lines, angles, and triangles
questions:
  - id: lat-001
    difficulty: easy
    topic: parallel-transversal-angle
    figure:
      kind: geometry
      description: Line t crosses horizontal lines m and n, with m above n. Two angles lie between m and n, to the right of t. The one at line n measures 64 degrees, and the one at line m measures x degrees.
      toScale: true
      points: {_A: [0, 0], _B: [1.951, 4], _M1: [-4, 4], _M2: [6, 4], _N1: [-4, 0], _N2: [6, 0], _T1: [-0.732, -1.5], _T2: [2.683, 5.5]}
      paths: [[_M1, _M2], [_N1, _N2], [_T1, _T2]]
      angles: [{at: [_N2, _A, _B], text: 64°}, {at: [_A, _B, _M2], text: x°}]
      texts: [{at: [6.5, 4], text: m}, {at: [6.5, 0], text: n}, {at: [2.9, 6], text: t}]
    stem: |-
      In the figure, line \(m\) is parallel to line \(n\), and line \(t\) intersects both lines. What is the value of \(x\)?
    choices:
      - text: '26'
        mistake: |-
          This subtracts 64 from 90, as if the two angles were complementary. Interior angles on the same side of a transversal add to 180°.
      - text: '64'
        mistake: |-
          Corresponding angles and alternate interior angles are equal, but these two are neither. They are on the same side of line \(t\), and one is obtuse.
      - text: '116'
        correct: true
      - text: '154'
        mistake: |-
          This adds 90 to 64 to get an obtuse angle. No right angle is involved, and 154° and 64° do not add to 180°.
    check: 'answer + 64 == 180'
    rationale: |-
      Both marked angles lie between the parallel lines and on the same side of line \(t\). Angles in this position are supplementary, meaning that their measures add to 180°.
      \[x + 64 = 180\]
      \[x = 116\]
      When a slanted line crosses parallel lines, all the acute angles are equal, all the obtuse angles are equal, and one of each makes 180°.

  - id: lat-002
    difficulty: easy
    topic: parallel-transversal-angle
    context: true
    figure:
      kind: geometry
      description: A stripe runs from the upper edge of a walkway down and to the right to the lower edge. Between the edges, the angle at the upper edge on the right of the stripe measures 52 degrees, and the angle at the lower edge on the left of the stripe measures (x + 15) degrees.
      toScale: true
      points: {_A: [0, 4], _B: [3.125, 0], _U1: [-3, 4], _U2: [6.5, 4], _L1: [-3, 0], _L2: [6.5, 0]}
      paths: [[_U1, _U2], [_L1, _L2], [_A, _B]]
      angles: [{at: [_B, _A, _U2], text: 52°}, {at: [_A, _B, _L1], text: (x + 15)°}]
    stem: |-
      The figure shows a straight stripe painted across a moving walkway at an airport. The two edges of the walkway are parallel. What is the value of \(x\)?
    answers: ['37']
    check: 'answer + 15 == 52'
    rationale: |-
      The stripe is a transversal, a line that crosses two parallel lines. The marked angles are both between the edges but on opposite sides of the stripe, in the two corners of a Z shape. That makes them alternate interior angles, which have equal measures.
      \[x + 15 = 52\]
      Subtract 15 from both sides, since the question asks for \(x\) and not for the whole angle.
      \[x = 37\]

  - id: lat-003
    difficulty: medium
    topic: parallel-transversal-angle
    figure:
      kind: geometry
      description: Point A is on the upper horizontal line r. Points B and C are on the lower horizontal line s, with B to the left of A and C to the right. The angle between segment AB and the part of r to the left of A is 47 degrees. The angle between segment AC and the part of s to the right of C is 118 degrees. Angle BAC is x degrees.
      toScale: true
      points: {A: [0, 5], B: [-4.663, 0], C: [2.659, 0], _R1: [-6, 5], _R2: [5.5, 5], _S1: [-6, 0], _S2: [5.5, 0]}
      paths: [[_R1, _R2], [_S1, _S2], [B, A, C]]
      angles: [{at: [_R1, A, B], text: 47°}, {at: [_S2, C, A], text: 118°}, {at: [B, A, C], text: x°}]
      texts: [{at: [6, 5], text: r}, {at: [6, 0], text: s}]
      labelPositions: {A: n, B: s, C: s}
    stem: |-
      In the figure, lines \(r\) and \(s\) are parallel. Point \(A\) lies on line \(r\), and points \(B\) and \(C\) lie on line \(s\). What is the value of \(x\)?
    choices:
      - text: '62'
        mistake: |-
          This is \(180 - 118\), the measure of angle \(ACB\). The angle marked \(x°\) is at vertex \(A\), and nothing makes those two angles equal.
      - text: '71'
        correct: true
      - text: '86'
        mistake: |-
          This is \(180 - 2(47)\), which assumes that both segments slant by the same amount. Segment \(AC\) makes a 62° angle with the parallel lines, not a 47° angle.
      - text: '109'
        mistake: |-
          This is \(47 + 62\), the combined measure of the triangle’s angles at \(B\) and \(C\). Subtract that sum from 180 to find the angle at \(A\).
    check: '47 + answer == 118'
    rationale: |-
      Use the given angles to fill in triangle \(ABC\). Segment \(AB\) crosses between the parallel lines, so angle \(ABC\) and the 47° angle are alternate interior angles and are equal.
      Angle \(ACB\) and the 118° angle form a straight angle along line \(s\), so they are supplementary.
      \[180 - 118 = 62\]
      The three angles of the triangle add to 180°, so subtract the two that you now know.
      \[x = 180 - 47 - 62 = 71\]

  - id: lat-004
    difficulty: medium
    topic: nested-similar-triangles
    figure:
      kind: geometry
      description: Triangle ABC has point D on side AB and point E on side AC, joined by a segment. AD is 6, DB is 4 and DE is 9.
      toScale: true
      points: {A: [6, 8], B: [0, 0], C: [15, 0], D: [2.4, 3.2], E: [11.4, 3.2]}
      paths: [[A, B, C, A], [D, E]]
      sides: [{between: [A, D], text: 6}, {between: [D, B], text: 4}, {between: [D, E], text: 9, position: n}]
      labelPositions: {D: nw, E: ne}
    stem: |-
      In triangle \(ABC\) shown, \(\overline{DE}\) is parallel to \(\overline{BC}\). What is the length of \(\overline{BC}\)?
    choices:
      - text: '6'
        mistake: |-
          This multiplies 9 by \(\frac{4}{6}\), treating \(\overline{DB}\) as a side of the larger triangle. The side that corresponds to \(\overline{AD}\) is all of \(\overline{AB}\).
      - text: '13'
        mistake: |-
          This adds 4 to \(DE\) because \(AB\) is 4 more than \(AD\). Corresponding sides of similar triangles have a common ratio, not a common difference.
      - text: '13.5'
        mistake: |-
          This multiplies 9 by \(\frac{6}{4}\), the ratio of the two pieces of \(\overline{AB}\). The scale factor compares the whole side, 10, with the upper piece, 6.
      - text: '15'
        correct: true
    check: 'answer/9 == (6 + 4)/6'
    rationale: |-
      Parallel segments create equal corresponding angles, so triangle \(ADE\) is similar to triangle \(ABC\). To compare them, you need the full side of the larger triangle.
      \[AB = 6 + 4 = 10\]
      Corresponding sides have the same ratio, so match \(BC\) with \(DE\) and \(AB\) with \(AD\).
      \[\frac{BC}{9} = \frac{10}{6}\]
      \[BC = 15\]
      Sketching the two triangles separately helps you avoid using just a piece of a side.

  - id: lat-005
    difficulty: hard
    topic: nested-similar-triangles
    figure:
      kind: geometry
      description: Triangle FGH has point J on side FG and point K on side FH. Segments JK and GK divide it into triangles FJK, JGK and GHK.
      toScale: false
      points: {F: [4, 9], G: [0, 0], H: [12, 0], J: [2, 4.5], K: [8, 4.5]}
      paths: [[F, G, H, F], [J, K, G]]
      labelPositions: {J: w, K: ne}
    stem: |-
      In the figure, \(J\) lies on \(\overline{FG}\), \(K\) lies on \(\overline{FH}\), and \(\overline{JK}\) is parallel to \(\overline{GH}\). The area of triangle \(FJK\) is 27 square units, and the area of triangle \(GHK\) is 30 square units. What is the area, in square units, of triangle \(FGH\)?
    answers: ['75']
    check: 'scale = sqrt(27/answer); (1 - scale)*answer == 30'
    rationale: |-
      Let \(T\) be the area of triangle \(FGH\), and let \(r = \frac{FK}{FH}\). Triangle \(FJK\) is similar to triangle \(FGH\), and areas scale by the square of the length ratio.
      \[r^2T = 27\]
      Triangles \(GHK\) and \(FGH\) are not similar, but they share the height from \(G\) to line \(FH\). Their areas are in the ratio of their bases, \(\frac{KH}{FH} = 1 - r\).
      \[(1 - r)T = 30\]
      Divide the equations to eliminate \(T\), then simplify and factor.
      \[\frac{r^2}{1 - r} = \frac{9}{10}\]
      \[10r^2 + 9r - 9 = 0\]
      \[(5r - 3)(2r + 3) = 0\]
      A length ratio is positive, so \(r = \frac{3}{5}\). Then \(\frac{2}{5}T = 30\), and \(T = 75\).

  - id: lat-006
    difficulty: hard
    topic: nested-similar-triangles
    figure:
      kind: geometry
      description: Triangle PQR has a right angle at Q. Point S is on side PQ and point T is on side PR, and segment ST divides the triangle into triangle PST and quadrilateral SQRT.
      toScale: false
      points: {P: [0, 0], Q: [24, 0], R: [24, 16], S: [13, 0], T: [13, 8.667]}
      paths: [[P, Q, R, P], [S, T]]
      angles: [{at: [P, Q, R], right: true}]
      labelPositions: {S: s, T: nw}
    stem: |-
      In right triangle \(PQR\) shown, \(PQ = 24\), \(QR = 18\), and \(\overline{ST}\) is parallel to \(\overline{QR}\). The perimeter of triangle \(PST\) is equal to the perimeter of quadrilateral \(SQRT\). What is the area, in square units, of quadrilateral \(SQRT\)?
    choices:
      - text: '72'
        mistake: |-
          This gives triangle \(PST\) two-thirds of the total area and leaves one-third. The ratio \(\frac{2}{3}\) applies to lengths and must be squared for areas.
      - text: '96'
        mistake: |-
          This is the area of triangle \(PST\). It still has to be subtracted from the total area, 216, to give the area of the quadrilateral.
      - text: '108'
        mistake: |-
          This is half the area of triangle \(PQR\). Two regions with equal perimeters do not have to have equal areas, and these two do not.
      - text: '120'
        correct: true
    check: 'hypotenuse = sqrt(24^2 + 18^2); k = sqrt(1 - answer/(24*18/2)); k*(24 + 18 + hypotenuse) == (1 - k)*(24 + hypotenuse) + 18 + 18*k'
    rationale: |-
      By the Pythagorean theorem, \(PR = 30\). Triangle \(PST\) is similar to triangle \(PQR\), so for some scale factor \(k\), \(PS = 24k\) and \(PT = 30k\).
      Side \(ST\) belongs to both perimeters, so leave it out of each. The quadrilateral has what remains of \(PQ\) and \(PR\), plus \(QR\).
      \[54k = (54 - 54k) + 18\]
      \[k = \frac{2}{3}\]
      Areas scale by \(k^2\), so the small triangle takes \(\frac{4}{9}\) of the total area and the quadrilateral takes the other \(\frac{5}{9}\).
      \[\frac{5}{9} \cdot \frac{1}{2}(24)(18) = 120\]

  - id: lat-007
    difficulty: easy
    topic: triangle-angle-sum
    stem: |-
      In triangle \(JKL\), angle \(J\) measures 47° and angle \(K\) measures 68°. What is the measure of angle \(L\)?
    choices:
      - text: '65°'
        correct: true
      - text: '112°'
        mistake: |-
          This subtracts only angle \(K\) from 180°. The remaining 112° is shared by angles \(J\) and \(L\), so 47° must be subtracted as well.
      - text: '115°'
        mistake: |-
          This is the sum of the two given angles, which is only the first step. Subtract that sum from 180° to find the third angle.
      - text: '133°'
        mistake: |-
          This subtracts only angle \(J\) from 180°. Adding the 68° of angle \(K\) would then bring the triangle’s total to 248°, which is impossible.
    check: '47 + 68 + answer == 180'
    rationale: |-
      The three interior angles of any triangle add to 180°. Start by finding how much of that total the two known angles use.
      \[47° + 68° = 115°\]
      Angle \(L\) has to make up the rest, so subtract from 180°.
      \[180° - 115° = 65°\]
      Adding all three measures at the end is a quick way to catch a subtraction slip.

  - id: lat-008
    difficulty: easy
    topic: triangle-angle-sum
    context: true
    stem: |-
      Workers at a quarry cut a slab of granite so that its top face is a right triangle. One acute angle of this face measures 34°. What is the measure of the other acute angle?
    choices:
      - text: '34°'
        mistake: |-
          This assumes that the two acute angles are equal. In a right triangle, that happens only when each of them measures 45°.
      - text: '56°'
        correct: true
      - text: '66°'
        mistake: |-
          This subtracts 34 from 100 instead of from 90. Angles of 90°, 34°, and 66° would total 190°, which is too much for a triangle.
      - text: '73°'
        mistake: |-
          This splits the remaining 146° equally between the other two angles. One of those angles is a right angle, so it takes a full 90°.
    check: '90 + 34 + answer == 180'
    rationale: |-
      Only one measure is stated, but the words “right triangle” give you a second one: 90°. All three angles must total 180°, so subtract the two that you know.
      \[180° - 90° - 34° = 56°\]
      As a shortcut, the two acute angles of any right triangle add to 90°, so you can subtract one from 90° to find the other.

  - id: lat-009
    difficulty: easy
    topic: triangle-angle-sum
    stem: |-
      Two angles of a triangle have measures of \(40°\) and \(k°\). Which expression represents the measure, in degrees, of the triangle’s third angle?
    choices:
      - text: '\(50 - k\)'
        mistake: |-
          This subtracts the two known angles from 90. That is the measure of one right angle, while the angles of a triangle total 180°.
      - text: '\(140 + k\)'
        mistake: |-
          This comes from writing \(180 - (40 + k)\) and applying the minus sign only to 40. Both known angles have to be subtracted.
      - text: '\(140 - k\)'
        correct: true
      - text: '\(320 - k\)'
        mistake: |-
          This subtracts the two known angles from 360. A total of 360° belongs to a quadrilateral, and a triangle’s total is half of that.
    check: '40 + k + answer == 180'
    rationale: |-
      Treat the variable just as you would treat a number. The angles of a triangle total 180°, so the third angle is what remains after both known angles are taken away.
      \[180 - 40 - k = 140 - k\]
      You can test the result with an easy value. If \(k = 60\), the expression gives 80, and 40, 60, and 80 do add to 180.

  - id: lat-010
    difficulty: medium
    topic: sufficient-congruence-information
    stem: |-
      In triangles \(ABC\) and \(DEF\), sides \(AB\) and \(DE\) each have length 9, and angles \(B\) and \(E\) each measure 38°. Which additional piece of information is sufficient to prove that the two triangles are congruent?
    choices:
      - text: 'Sides \(BC\) and \(EF\) each have length 7.'
        correct: true
      - text: 'Sides \(AC\) and \(DF\) each have length 7.'
        mistake: |-
          The 38° angle would not be between the two known sides. A side of length 7 opposite that angle can swing into two positions, making two different triangles.
      - text: 'Sides \(BC\) and \(DF\) each have length 7.'
        mistake: |-
          These sides do not correspond. Side \(BC\) touches the 38° angle, while side \(DF\) is opposite it, so the equal lengths are in different positions.
      - text: 'Angles \(A\) and \(F\) each measure 60°.'
        mistake: |-
          This makes the triangles similar, but the side of length 9 would be opposite an 82° angle in one and a 60° angle in the other, so their sizes differ.
    rationale: |-
      Sketch both triangles and mark what you have: one pair of equal sides and one pair of equal angles at an end of those sides.
      Angle \(B\) is formed by sides \(AB\) and \(BC\), and angle \(E\) is formed by sides \(DE\) and \(EF\). If \(BC = EF\), then two sides and the angle between them match. The triangles are congruent by side-angle-side. Always check that the angle lies between the two sides.

  - id: lat-011
    difficulty: hard
    topic: sufficient-congruence-information
    stem: |-
      In triangle \(JKL\), \(JK = 8\), \(KL = 12\), and angle \(K\) measures 35°. In a second triangle, with vertices \(P\), \(Q\), and \(R\), \(PQ = 18\) and angle \(Q\) measures 35°. Which of the following additional facts would be enough to prove that the two triangles are similar?
    choices:
      - text: 'The length \(QR\) is equal to the length \(KL\).'
        correct: true
      - text: 'The length \(QR\) is 1.5 times the length \(JL\).'
        mistake: |-
          The factor 1.5 is possible, but these sides cannot correspond. Side \(JL\) is opposite the 35° angle, whereas \(QR\) forms that angle and would need to be 12 or 27.
      - text: 'The length \(PR\) is 2.25 times the length \(JL\).'
        mistake: |-
          This matches \(\frac{PQ}{JK} = 2.25\), but the 35° angle is not between the proportional sides. Two triangles fit: one with \(QR = 27\) and a nonsimilar one with \(QR\) about 2.5.
      - text: 'The length \(PR\) is 1.5 times the length \(JL\).'
        mistake: |-
          This matches \(\frac{PQ}{KL} = 1.5\), but side-side-angle does not settle the shape. Side \(QR\) could be 12 or about 17.5, and the second of those triangles is not similar.
    rationale: |-
      One pair of angles is equal, so side-angle-side similarity applies if the sides that *form* those angles are proportional. The question does not say which vertices correspond, so there are two ways to pair the sides.
      If \(PQ\) corresponds to \(JK\), the scale factor is \(\frac{18}{8}\), and \(QR\) must be 27. If \(PQ\) corresponds to \(KL\), the scale factor is \(\frac{18}{12}\), and \(QR\) must be 12.
      Knowing that \(QR = KL\) gives \(QR = 12\), which fits the second pairing.
      \[\frac{PQ}{KL} = \frac{18}{12} = \frac{3}{2}\]
      \[\frac{QR}{JK} = \frac{12}{8} = \frac{3}{2}\]
      So triangle \(RQP\) is similar to triangle \(JKL\).

  - id: lat-012
    difficulty: hard
    topic: sufficient-congruence-information
    stem: |-
      One triangle has vertices \(R\), \(S\), and \(T\), and another has vertices \(X\), \(Y\), and \(Z\). Angles \(R\) and \(X\) each measure \(40°\), angle \(S\) measures \(a°\), and angle \(Y\) measures \((140 - a)°\), where \(40 < a < 70\). Which of the following statements, each taken alone, would guarantee that the triangles are congruent?
      I. \(RS = XY\)
      II. \(ST = YZ\)
      III. The triangles have equal areas.
    choices:
      - text: 'II only'
        mistake: |-
          Equal areas do not prove congruence in general, but these triangles are already similar. Equal areas then force the scale factor to be 1, so statement III works too.
      - text: 'I and II only'
        mistake: |-
          This pairs the vertices in alphabetical order and overlooks area. Angle \(S\) equals angle \(Z\), so \(RS\) corresponds to \(XZ\), and equal areas do make similar triangles congruent.
      - text: 'II and III only'
        correct: true
      - text: 'I, II, and III'
        mistake: |-
          Not every pair of equal sides makes similar triangles congruent. Side \(RS\) is opposite the \((140 - a)°\) angle and \(XY\) is opposite the smaller \(a°\) angle, so they do not correspond.
    rationale: |-
      Find the missing angles first. Angle \(T\) measures \((140 - a)°\) and angle \(Z\) measures \(a°\), so the triangles are similar, with \(R\), \(S\), and \(T\) corresponding to \(X\), \(Z\), and \(Y\). They are congruent exactly when the scale factor is 1.
      Statement I fails: \(RS\) corresponds to \(XZ\), which is longer than \(XY\) because it is opposite a larger angle.
      Statement II works: \(ST\) and \(YZ\) are both opposite the 40° angles, so they are corresponding sides.
      Statement III works: the ratio of the areas is the square of the scale factor, so equal areas make that factor 1.

  - id: lat-013
    difficulty: easy
    topic: vertical-supplementary-angles
    figure:
      kind: geometry
      description: Two lines cross and form four angles. The top angle measures 143 degrees. The angle next to it on the right measures y degrees.
      toScale: true
      points: {_O: [0, 0], _A: [5.69, 1.904], _B: [-5.69, 1.904], _C: [-5.69, -1.904], _D: [5.69, -1.904]}
      paths: [[_A, _C], [_B, _D]]
      angles: [{at: [_A, _O, _B], text: 143°}, {at: [_D, _O, _A], text: y°}]
    stem: |-
      Two lines intersect as shown. What is the value of \(y\)?
    choices:
      - text: '37'
        correct: true
      - text: '53'
        mistake: |-
          This subtracts 90 from 143. The two marked angles together form a straight angle, so the measure to work from is 180°, not 90°.
      - text: '74'
        mistake: |-
          This is \(360 - 2(143)\), the combined measure of the left and right angles. Those two angles are equal, so \(y\) is half of this total.
      - text: '143'
        mistake: |-
          This treats the marked angles as vertical angles. Vertical angles are directly across from each other, but these two are side by side and share a ray.
    check: '2*answer + 2*143 == 360'
    rationale: |-
      The two marked angles sit next to each other, and their outer sides form one straight line. A straight angle measures 180°, so the two measures must add to 180.
      \[143 + y = 180\]
      \[y = 37\]
      Wherever two lines cross, angles that are side by side are supplementary, and angles that are across from each other are equal.

  - id: lat-014
    difficulty: easy
    topic: vertical-supplementary-angles
    figure:
      kind: geometry
      description: Segments AC and BD cross at point E. Angle AEB, on the left, measures 3w degrees. Angle CED, on the right, measures 72 degrees.
      toScale: true
      points: {E: [0, 0], A: [-4.045, 2.939], B: [-4.045, -2.939], C: [4.045, -2.939], D: [4.045, 2.939]}
      paths: [[A, C], [B, D]]
      angles: [{at: [A, E, B], text: 3w°}, {at: [C, E, D], text: 72°}]
      labelPositions: {E: n}
    stem: |-
      In the figure, \(\overline{AC}\) and \(\overline{BD}\) intersect at point \(E\). What is the value of \(w\)?
    choices:
      - text: '6'
        mistake: |-
          This solves \(3w + 72 = 90\). Nothing in the figure makes the marked angles complementary; they are opposite each other, so their measures are equal.
      - text: '24'
        correct: true
      - text: '36'
        mistake: |-
          This solves \(3w + 72 = 180\). That equation would fit two neighboring angles along one segment, but the marked angles share only their vertex.
      - text: '72'
        mistake: |-
          This is the measure of angle \(AEB\), which is \(3w\) degrees. One more step, dividing by 3, is needed to find \(w\) itself.
    check: '3*answer == 72'
    rationale: |-
      Angles \(AEB\) and \(CED\) are directly across from each other where two segments cross, so they are vertical angles. Vertical angles always have the same measure, which gives you an equation.
      \[3w = 72\]
      Divide both sides by 3 to isolate the variable.
      \[w = 24\]
      Before you answer, check whether the question wants the variable or the measure of the angle.

  - id: lat-015
    difficulty: medium
    topic: vertical-supplementary-angles
    figure:
      kind: geometry
      description: Segments AD, BE and CF cross at point O. Counterclockwise around O, the endpoints are A, B, C, D, E and F. Angle AOB measures 2x degrees, angle COD measures (x + 30) degrees, and angle EOF measures 54 degrees.
      toScale: true
      points: {O: [0, 0], A: [6, 0], B: [2.192, 4.494], C: [-2.347, 4.415], D: [-6, 0], E: [-2.192, -4.494], F: [2.347, -4.415]}
      paths: [[A, D], [B, E], [C, F]]
      angles: [{at: [A, O, B], text: 2x°}, {at: [C, O, D], text: (x + 30)°}, {at: [E, O, F], text: 54°}]
      labelPositions: {O: se}
    stem: |-
      Segments \(AD\), \(BE\), and \(CF\) intersect at point \(O\), as shown. What is the measure, in degrees, of angle \(BOD\)?
    answers: ['116']
    check: 'x = (180 - answer)/2; 2*x + 54 + (x + 30) == 180'
    rationale: |-
      Angle \(BOC\) and angle \(EOF\) are vertical angles, so angle \(BOC\) measures 54°. Now you know all three angles above segment \(AD\), and together they form a straight angle.
      \[2x + 54 + (x + 30) = 180\]
      \[3x = 96\]
      \[x = 32\]
      Angle \(BOD\) is made up of angle \(BOC\) and angle \(COD\), so add their measures.
      \[54 + (32 + 30) = 116\]

  - id: lat-016
    difficulty: hard
    topic: chained-isosceles-angles
    figure:
      kind: geometry
      description: Triangle ADE has point B on side AD and point C on side AE. Segments BC and CD divide it into triangles ABC, BCD and CDE.
      toScale: false
      points: {A: [0, 0], B: [10, 0], C: [17.193, 6.947], D: [24.387, 0], E: [24.736, 9.994]}
      paths: [[A, D, E, A], [B, C, D]]
      labelPositions: {A: w, B: s, C: nw, D: se, E: ne}
    stem: |-
      In triangle \(ADE\) shown, \(B\) lies on \(\overline{AD}\), \(C\) lies on \(\overline{AE}\), and \(AB = BC = CD = DE\). The measure of angle \(BCD\) is 38° greater than the measure of angle \(CDE\). What is the measure of angle \(AED\)?
    choices:
      - text: '19°'
        mistake: |-
          This is the measure of angle \(A\). The three isosceles triangles have equal legs but different base angles, and the base angle at \(E\) is three times as large.
      - text: '38°'
        mistake: |-
          This is a base angle of the middle triangle, \(BCD\). Angle \(DCE\) is an exterior angle of triangle \(ACD\), so it equals this angle plus angle \(A\).
      - text: '57°'
        correct: true
      - text: '66°'
        mistake: |-
          This is angle \(CDE\), the angle between the equal sides of triangle \(CDE\). The angle at \(E\) is one of that triangle’s two base angles.
    check: 'angleCDE = 180 - 2*answer; angleBCD = angleCDE + 38; angleCBD = (180 - angleBCD)/2; angleBCA = angleCBD/2; angleBCA + angleBCD + answer == 180'
    rationale: |-
      Let angle \(A\) measure \(a°\). Work along the chain with two facts: base angles are equal, and an exterior angle equals the sum of the two remote interior angles.
      Since \(AB = BC\), angle \(BCA\) is \(a°\), so exterior angle \(CBD\) is \(2a°\). Since \(BC = CD\), angle \(CDB\) is also \(2a°\), which leaves \((180 - 4a)°\) for angle \(BCD\).
      Angle \(DCE\) is exterior to triangle \(ACD\), so it is \(3a°\). Since \(CD = DE\), angle \(E\) is \(3a°\), which leaves \((180 - 6a)°\) for angle \(CDE\). Now use the given difference.
      \[180 - 4a = (180 - 6a) + 38\]
      \[a = 19\]
      Angle \(AED\) measures \(3(19°)\), or 57°.

  - id: lat-017
    difficulty: hard
    topic: chained-isosceles-angles
    figure:
      kind: geometry
      description: Triangle ABC has points D and E on side BC, in the order B, D, E, C. Segments AD and AE are drawn.
      toScale: false
      points: {A: [5.7, 5], B: [0, 0], C: [10, 0], D: [3.7, 0], E: [7.3, 0]}
      paths: [[A, B, C, A], [D, A, E]]
      labelPositions: {A: n, D: s, E: s}
    stem: |-
      In the figure, points \(D\) and \(E\) lie on \(\overline{BC}\) such that \(BA = BE\), \(CA = CD\), and \(DA = DB\). If the measure of angle \(DAE\) is 39°, what is the measure, in degrees, of angle \(EAC\)?
    answers: ['29']
    check: 'angleADC = 39 + answer; angleB = angleADC/2; angleBAE = angleB + 39; angleB + 2*angleBAE == 180'
    rationale: |-
      Let angle \(B\) measure \(b°\). Because \(DA = DB\), angle \(BAD\) is also \(b°\), so angle \(BAE\) is \((b + 39)°\).
      Because \(BA = BE\), angle \(BEA\) equals angle \(BAE\). Add the three angles of triangle \(ABE\).
      \[b + 2(b + 39) = 180\]
      \[b = 34\]
      Angle \(ADC\) is an exterior angle of triangle \(ABD\), so it measures \(34° + 34°\), or 68°. Because \(CA = CD\), angle \(DAC\) is 68° as well. Remove angle \(DAE\) from it to leave angle \(EAC\).
      \[68 - 39 = 29\]

  - id: lat-018
    difficulty: hard
    topic: chained-isosceles-angles
    figure:
      kind: geometry
      description: Triangle PQR has point S on side QR and point T on side PR. Segments PS and ST are drawn. Angle QPS measures x degrees.
      toScale: true
      points: {P: [5, 3.501], Q: [0, 0], R: [10, 0], S: [5.938, 0], T: [7.969, 1.422]}
      paths: [[P, Q, R, P], [P, S, T]]
      angles: [{at: [Q, P, S], text: x°}]
      labelPositions: {P: n, S: s, T: ne}
    stem: |-
      Point \(S\) lies on side \(QR\) and point \(T\) lies on side \(PR\) of the triangle shown. If \(PQ = PR\), \(PS = PT\), and \(TS = TR\), which expression must represent the measure, in degrees, of angle \(PSQ\)?
    choices:
      - text: '\(90 - \frac{x}{2}\)'
        mistake: |-
          This treats angles \(Q\) and \(PSQ\) as equal base angles, which would require \(PQ = PS\). The side that is equal to \(PQ\) is \(PR\).
      - text: '\(180 - 2x\)'
        mistake: |-
          This is the measure of angle \(SPT\). You also get it by assuming that angle \(Q\) measures \(x°\), but angle \(Q\) is only half that size.
      - text: '\(180 - \frac{4x}{3}\)'
        mistake: |-
          This subtracts \(x\) and \(\frac{x}{3}\) from 180, taking angle \(Q\) to be a third of \(x°\). Angle \(Q\) is a third of angle \(PSR\), which makes it half of \(x°\).
      - text: '\(180 - \frac{3x}{2}\)'
        correct: true
    check: 'angleQ = 180 - x - answer; angleTSR = angleQ; anglePST = angleTSR + angleQ; answer + anglePST + angleTSR == 180'
    rationale: |-
      Give the base angles a name. Since \(PQ = PR\), let angles \(Q\) and \(R\) each measure \(r°\). Since \(TS = TR\), angle \(TSR\) is \(r°\) too.
      Angle \(PTS\) is exterior to triangle \(STR\), so it is \(2r°\), and \(PS = PT\) makes angle \(PST\) equal to it. Angle \(PSR\) therefore measures \(3r°\).
      Angle \(PSR\) is also exterior to triangle \(PQS\), so it equals the sum of the angles at \(P\) and \(Q\) in that triangle.
      \[3r = x + r\]
      \[r = \frac{x}{2}\]
      Angle \(PSQ\) is the supplement of angle \(PSR\).
      \[180 - 3r = 180 - \frac{3x}{2}\]

  - id: lat-019
    difficulty: easy
    topic: similar-corresponding-parts
    stem: |-
      Triangles \(FGH\) and \(LMN\) are similar, where \(F\), \(G\), and \(H\) correspond to \(L\), \(M\), and \(N\), respectively. Angle \(F\) measures 26°, angle \(H\) measures 44°, and \(LM\) is twice \(FG\). What is the measure of angle \(N\)?
    choices:
      - text: '22°'
        mistake: |-
          This divides the 44° angle by the scale factor. A scale factor changes the lengths of the sides and has no effect on the angles.
      - text: '26°'
        mistake: |-
          This is the measure of angle \(L\), which corresponds to angle \(F\). Vertex \(N\) is listed third, so it is paired with vertex \(H\).
      - text: '44°'
        correct: true
      - text: '88°'
        mistake: |-
          This doubles the angle along with the sides. If every angle were doubled, the angles of the larger triangle would total 360° instead of 180°.
    check: 'angleL = 26; angleM = 180 - 26 - 44; angleL + angleM + answer == 180'
    rationale: |-
      Similar triangles have the same shape, so their corresponding angles are equal no matter how their sizes compare. The question pairs \(F\) with \(L\), \(G\) with \(M\), and \(H\) with \(N\).
      Angle \(N\) therefore has the same measure as angle \(H\), which is 44°. The fact that one side is twice as long as its partner matters only if you are asked about lengths or areas.

  - id: lat-020
    difficulty: easy
    topic: similar-corresponding-parts
    context: true
    stem: |-
      Two pieces of a wooden jigsaw puzzle are shaped like similar triangles. The shortest side of the smaller piece is 4 centimeters long, and its longest side is 10 centimeters long. The shortest side of the larger piece is 6 centimeters long. What is the length, in centimeters, of the longest side of the larger piece?
    choices:
      - text: '1.5'
        mistake: |-
          This is the scale factor from the smaller piece to the larger one. It still needs to be multiplied by 10 to give a length.
      - text: '2.4'
        mistake: |-
          This solves \(\frac{4}{10} = \frac{x}{6}\), which puts the shortest side on top in one ratio and on the bottom in the other. The longest side must exceed 6.
      - text: '12'
        mistake: |-
          This adds 2 centimeters because the shortest side grew by 2. To keep the same shape, each side must be multiplied by the same number instead.
      - text: '15'
        correct: true
    check: 'answer/10 == 6/4'
    rationale: |-
      In similar triangles, the shortest sides correspond to each other, and so do the longest sides. Use the pair that you know to find the scale factor from the smaller piece to the larger piece.
      \[\frac{6}{4} = 1.5\]
      Every side is multiplied by this same factor, including the longest one.
      \[10(1.5) = 15\]
      The longest side of the larger piece is 15 centimeters long.

  - id: lat-021
    difficulty: medium
    topic: similar-corresponding-parts
    stem: |-
      In triangle \(ABC\), \(AB = 7\), \(BC = 9\), and \(AC = 12\). Triangle \(XYZ\) has a perimeter of 70. If angle \(X\) is congruent to angle \(C\) and angle \(Y\) is congruent to angle \(A\), what is the length of \(\overline{XZ}\)?
    answers: ['45/2']
    check: 'answer/70 == 9/(7 + 9 + 12)'
    rationale: |-
      Two pairs of congruent angles make the triangles similar. Vertex \(X\) corresponds to \(C\) and \(Y\) corresponds to \(A\), which leaves \(Z\) to correspond to \(B\). So \(\overline{XZ}\) corresponds to \(\overline{CB}\), whose length is 9.
      Perimeters scale by the same factor as sides, so compare the perimeters to find that factor.
      \[\frac{70}{7 + 9 + 12} = \frac{70}{28} = 2.5\]
      \[XZ = 9(2.5) = 22.5\]

  - id: lat-022
    difficulty: hard
    topic: altitude-hypotenuse-similarity
    figure:
      kind: geometry
      description: Triangle ABC has a right angle at C. Point D is on side AB, and segment CD is perpendicular to AB.
      toScale: false
      points: {A: [0, 0], B: [25, 0], C: [16, 12], D: [16, 0]}
      paths: [[A, B, C, A], [C, D]]
      angles: [{at: [A, C, B], right: true}, {at: [C, D, B], right: true}]
      labelPositions: {C: n, D: s}
    stem: |-
      In the figure, \(\overline{CD}\) is the altitude to the hypotenuse of right triangle \(ABC\). The perimeter of triangle \(ACD\) is 1.5 times the perimeter of triangle \(CBD\), and \(AD\) is 15 units greater than \(DB\). What is the length of \(\overline{CD}\)?
    choices:
      - text: '18'
        correct: true
      - text: '19.5'
        mistake: |-
          This averages the two parts of the hypotenuse, 27 and 12. The altitude is the square root of their product, which is less than their average.
      - text: '27'
        mistake: |-
          This is \(AD\), the result of applying the scale factor to \(DB\) twice. The altitude is the length in between, reached by applying the factor once.
      - text: '\(15\sqrt{6}\)'
        mistake: |-
          This assumes that \(AD = 1.5(DB)\), giving lengths of 45 and 30. Those sides do not correspond: \(AD\) is a longer leg, while \(DB\) is a shorter leg.
    check: 'DB = (-15 + sqrt(15^2 + 4*answer^2))/2; AD = DB + 15; (AD + answer + hypot(AD, answer))/(DB + answer + hypot(DB, answer)) == 1.5'
    rationale: |-
      Angles \(A\) and \(BCD\) are both complementary to angle \(B\), so triangle \(ACD\) is similar to triangle \(CBD\). The ratio of the perimeters, 1.5, is also the ratio of corresponding sides.
      The altitude is the shorter leg of one triangle and the longer leg of the other, so the factor is applied twice. Let \(DB = x\).
      \[CD = 1.5x\]
      \[AD = 1.5(CD) = 2.25x\]
      Now use the given difference between the parts of the hypotenuse.
      \[2.25x - x = 15\]
      \[x = 12\]
      \[CD = 1.5(12) = 18\]

  - id: lat-023
    difficulty: hard
    topic: altitude-hypotenuse-similarity
    figure:
      kind: geometry
      description: Triangle JKL has a right angle at K. Point M is on side JL, and KM is perpendicular to JL. Point N is on side KL, and MN is perpendicular to KL. JK is 30 and ML is 32.
      toScale: true
      points: {J: [0, 0], K: [18, 24], L: [50, 0], M: [18, 0], N: [29.52, 15.36]}
      paths: [[J, K, L, J], [K, M, N]]
      sides: [{between: [J, K], text: 30}, {between: [M, L], text: 32, position: s}]
      angles: [{at: [J, K, L], right: true}, {at: [J, M, K], right: true}, {at: [M, N, L], right: true}]
      labelPositions: {K: n, M: s, N: ne}
    stem: |-
      In the figure, angle \(JKL\) is a right angle, \(\overline{KM}\) is perpendicular to \(\overline{JL}\), and \(\overline{MN}\) is perpendicular to \(\overline{KL}\). If \(JK = 30\) and \(ML = 32\), what is the length of \(\overline{MN}\)?
    answers: ['96/5']
    check: 'KM = 32*tan(asin(answer/32)); JM = KM^2/32; hypot(JM, KM) == 30'
    rationale: |-
      Right triangles \(JMK\) and \(JKL\) share angle \(J\), so they are similar. Let \(JM = x\), and compare the shorter leg with the hypotenuse in each.
      \[\frac{x}{30} = \frac{30}{x + 32}\]
      \[x^2 + 32x - 900 = 0\]
      \[(x + 50)(x - 18) = 0\]
      A length is positive, so \(JM = 18\) and \(JL = 50\).
      Right triangles \(MNL\) and \(JKL\) share angle \(L\), so they are similar too. Their hypotenuses are 32 and 50, and \(MN\) corresponds to \(JK\).
      \[\frac{MN}{30} = \frac{32}{50}\]
      \[MN = 19.2\]
      Calculator: enter \(x(x + 32) = 900\) to find \(JM\) without factoring.

  - id: lat-024
    difficulty: hard
    topic: altitude-hypotenuse-similarity
    figure:
      kind: geometry
      description: Rectangle ABCD has diagonal AC. Points E and F are on the diagonal in the order A, E, F, C. Segments BE and DF are each perpendicular to the diagonal.
      toScale: false
      points: {A: [0, 15], B: [0, 0], C: [25, 0], D: [25, 15], E: [6.618, 11.029], F: [18.382, 3.971]}
      paths: [[A, B, C, D, A], [A, C], [B, E], [D, F]]
      angles: [{at: [B, E, C], right: true}, {at: [D, F, A], right: true}]
      labelPositions: {E: ne, F: sw}
    stem: |-
      In rectangle \(ABCD\) shown, \(\overline{BE}\) and \(\overline{DF}\) are each perpendicular to diagonal \(\overline{AC}\). If \(BE = 12\) and \(EF = 18\), what is the area, in square units, of the rectangle?
    choices:
      - text: '180'
        mistake: |-
          This is the area of triangle \(ABC\), with base 30 and height 12. The diagonal divides the rectangle into two such triangles, so this is only half.
      - text: '360'
        correct: true
      - text: '408'
        mistake: |-
          This uses \(AE \cdot EF = 12^2\), giving \(AE = 8\) and a diagonal of 34. The altitude splits the hypotenuse into \(AE\) and all of \(EC\), not just \(EF\).
      - text: '648'
        mistake: |-
          This assumes that \(E\) and \(F\) divide the diagonal into three equal parts of 18. The two outer parts equal each other, but they need not equal the middle part.
    check: 'AC = answer/12; AE = (AC - 18)/2; hypot(AE, 12)^2 + hypot(AC - AE, 12)^2 == AC^2'
    rationale: |-
      Triangles \(ABE\) and \(CDF\) are congruent, so \(AE = FC\). Call this length \(x\), which makes \(EC = x + 18\).
      Segment \(BE\) is the altitude to the hypotenuse of right triangle \(ABC\), so triangles \(AEB\) and \(BEC\) are similar. Compare their legs.
      \[\frac{x}{12} = \frac{12}{x + 18}\]
      \[x^2 + 18x - 144 = 0\]
      \[(x + 24)(x - 6) = 0\]
      So \(x = 6\), and the diagonal is \(6 + 18 + 6\), or 30. The rectangle consists of two triangles, each with base 30 and height 12.
      \[2 \cdot \frac{1}{2}(30)(12) = 360\]

  - id: lat-025
    difficulty: easy
    topic: exterior-isosceles-angle
    figure:
      kind: geometry
      description: Triangle UVW has side UW extended past W to point Z. Angle U measures 48 degrees, angle V measures 73 degrees, and angle VWZ measures x degrees.
      toScale: true
      points: {U: [0, 0], V: [4.798, 5.329], W: [8, 0], Z: [11.5, 0]}
      paths: [[Z, U, V, W]]
      angles: [{at: [W, U, V], text: 48°}, {at: [U, V, W], text: 73°}, {at: [Z, W, V], text: x°}]
      dots: [Z]
      labelPositions: {V: n, W: s, Z: s}
    stem: |-
      Side \(UW\) of triangle \(UVW\) is extended to point \(Z\), as shown. What is the value of \(x\)?
    choices:
      - text: '25'
        mistake: |-
          This subtracts 48 from 73. An exterior angle is larger than either remote interior angle, because it equals their sum and not their difference.
      - text: '59'
        mistake: |-
          This is the measure of angle \(UWV\), inside the triangle. The marked angle is outside the triangle and forms a straight angle with it.
      - text: '107'
        mistake: |-
          This subtracts 73 from 180, which gives an exterior angle at vertex \(V\). The marked angle is at \(W\), so it depends on both given angles.
      - text: '121'
        correct: true
    check: 'answer + (180 - 48 - 73) == 180'
    rationale: |-
      The marked angle is an exterior angle, formed by one side of the triangle and the extension of another. Its measure equals the sum of the two interior angles that are not next to it.
      \[x = 48 + 73 = 121\]
      If you forget that rule, find the third interior angle, 59°, and subtract it from 180°, since the two angles at \(W\) form a straight angle.
