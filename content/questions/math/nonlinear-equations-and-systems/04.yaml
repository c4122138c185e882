subskill: Nonlinear equations and systems
questions:
  - id: nle-076
    difficulty: medium
    topic: sum-product-system
    stem: |-
      \[x^2 + y^2 = 70\]
      \[xy = 13\]
      If \((x, y)\) is a solution to the given system of equations, what is the value of \((x - y)^2\)?
    choices:
      - text: '44'
        correct: true
      - text: '57'
        mistake: |-
          This subtracts \(xy\) only once, as \(70 - 13\). Expanding the square produces two such terms, so the middle term is \(-2xy\).
      - text: '70'
        mistake: |-
          This treats \((x - y)^2\) as \(x^2 + y^2\). Squaring a binomial also creates a middle term, and here that term is \(-26\).
      - text: '96'
        mistake: |-
          This adds \(2xy\) to 70, which gives the value of \((x + y)^2\). For the square of a difference, the middle term is subtracted.
    check: 'p = sqrt((70 + sqrt(70^2 - 4*13^2))/2); answer == (p - 13/p)^2'
    rationale: |-
      You don’t need the separate values of \(x\) and \(y\). Expand the expression you are asked about and look for the pieces that you were given.
      \[(x - y)^2 = x^2 + y^2 - 2xy\]
      The first equation gives the sum of the squares, and the second gives the product. Substitute both values.
      \[70 - 2(13) = 44\]
      When a question asks for a combination of variables, try an identity before solving the system.

  - id: nle-077
    difficulty: hard
    topic: sum-product-system
    stem: |-
      \[x(x + 7y) = 11k\]
      \[2y(9y - x) = 10k\]
      In the given system of equations, \(k\) is a positive constant. The system has a solution \((x, y)\) in which \(x\) and \(y\) are both positive. For this solution, which expression is equal to \(x + 3y\)?
    choices:
      - text: '\(\sqrt{6k}\)'
        mistake: |-
          This halves the second equation and then subtracts it from the first. The left side becomes \(x^2 + 8xy - 9y^2\), which isn’t the square of \(x + 3y\).
      - text: '\(4\sqrt{k}\)'
        correct: true
      - text: '\(\sqrt{21k}\)'
        mistake: |-
          This adds the equations as given. That produces \(x^2 + 5xy + 18y^2\), not a perfect square; the second equation must be halved first.
      - text: '\(4k\)'
        mistake: |-
          This reaches \((x + 3y)^2 = 16k\) but takes the square root of only the 16. The root applies to \(k\) as well.
    check: 't = (-92 + sqrt(92^2 + 4*10*198))/20; v = sqrt(10*k/(2*(9 - t))); u = t*v; u*(u + 7*v) == 11*k and answer == u + 3*v'
    rationale: |-
      The equations contain squares and products, so aim for the square of the expression you need, \(x^2 + 6xy + 9y^2\). Expand the first equation. Divide the second by 2 and expand it, so that it supplies exactly \(9y^2\).
      \[x^2 + 7xy = 11k\]
      \[9y^2 - xy = 5k\]
      Adding these equations produces the perfect square.
      \[x^2 + 6xy + 9y^2 = 16k\]
      \[(x + 3y)^2 = 16k\]
      Both variables are positive, so take the positive square root: \(x + 3y = 4\sqrt{k}\).

  - id: nle-078
    difficulty: hard
    topic: sum-product-system
    stem: |-
      \[9x^2 + 4y^2 = c\]
      \[xy = -7\]
      Exactly two ordered pairs \((x, y)\) of real numbers satisfy the given system of equations, where \(c\) is a constant. What is the value of \(c\)?
    answers: ['84']
    check: 'answer > 0 and answer^2 - 4*9*4*(-7)^2 == 0'
    rationale: |-
      The terms \(9x^2\) and \(4y^2\) are the squares of \(3x\) and \(2y\). Adding \(12xy\), which equals \(-84\), to the first equation completes a square.
      \[(3x + 2y)^2 = c - 84\]
      If \(c < 84\), the square would be negative, so there are no solutions. If \(c > 84\), then \(3x + 2y\) has two possible values, and each of those falling lines crosses both branches of \(xy = -7\), for four solutions.
      If \(c = 84\), there is just one line, \(y = -\frac{3}{2}x\). Substituting it into the second equation gives \(x^2 = \frac{14}{3}\), so there are exactly two solutions.

  - id: nle-079
    difficulty: easy
    topic: projectile-reach-height
    context: true
    stem: |-
      At an archery tournament, a foam target is dropped from a tower. The equation \(h = 70 - 16t^2\) models the target’s height \(h\), in feet, above the ground \(t\) seconds after it is dropped. According to the model, how many seconds after it is dropped is the target 6 feet above the ground?
    choices:
      - text: '2'
        correct: true
      - text: '4'
        mistake: |-
          This is the value of \(t^2\), found by dividing 64 by 16. Take its square root to get the time in seconds.
      - text: '8'
        mistake: |-
          This takes the square root of 64 and ignores the coefficient 16. Divide by 16 first, so that \(t^2\) stands alone.
      - text: '64'
        mistake: |-
          This is \(70 - 6\), the number of feet that the target falls. The question asks how much time that fall takes.
    check: '70 - 16*answer^2 == 6'
    rationale: |-
      The 6 feet is a height, so substitute it for \(h\) and solve for the time.
      \[6 = 70 - 16t^2\]
      Rearrange to isolate the squared term, and then divide by 16.
      \[16t^2 = 64\]
      \[t^2 = 4\]
      Time after the drop can’t be negative, so take the positive square root. The target is 6 feet above the ground after 2 seconds.

  - id: nle-080
    difficulty: medium
    topic: projectile-reach-height
    context: true
    stem: |-
      \[d(t) = 0.75t^2 + 2t\]
      A speed skater begins a practice lap by accelerating from a slow glide. The given function models the distance, in meters, that the skater travels in the first \(t\) seconds of the lap, where \(0 \le t \le 8\). Based on the model, how many seconds does the skater take to go from the 11-meter mark to the 39-meter mark? (Round your answer to the nearest tenth.)
    choices:
      - text: '2.7'
        mistake: |-
          This is the time when the skater reaches the 11-meter mark. Subtract it from the time at the 39-meter mark to get the time between them.
      - text: '3.3'
        correct: true
      - text: '4.9'
        mistake: |-
          This solves \(d(t) = 28\), the time needed for the first 28 meters. The skater is faster later on, so the stretch between the marks takes less time.
      - text: '6.0'
        mistake: |-
          This is the time from the start of the lap to the 39-meter mark. It includes the time spent reaching the 11-meter mark.
    check: 'getTime(d) = (-2 + sqrt(2^2 + 4*0.75*d))/(2*0.75); answer == round(getTime(39) - getTime(11), 1)'
    rationale: |-
      The skater’s speed is changing, so find the time at each mark separately. Set the function equal to each distance.
      \[0.75t^2 + 2t - 11 = 0\]
      \[0.75t^2 + 2t - 39 = 0\]
      The quadratic formula gives the positive solutions \(t \approx 2.72\) and \(t = 6\). The time between the marks is their difference.
      \[6 - 2.72 \approx 3.3\]
      Calculator: graph \(y = 0.75x^2 + 2x\), \(y = 11\), and \(y = 39\), and subtract the positive \(x\)-coordinates of the intersections.

  - id: nle-081
    difficulty: medium
    topic: projectile-reach-height
    context: true
    stem: |-
      A kernel pops out of the kettle at a popcorn stand. Its height above the counter, in inches, \(t\) seconds after it pops is modeled by the function \(h(t) = -192t^2 + 120t + 3\). For what value of \(t\) does the model predict that the kernel is 15 inches above the counter and moving downward?
    choices:
      - text: '\(\frac{1}{8}\)'
        mistake: |-
          The kernel is 15 inches high at this time, but it is still rising. It comes back down through that height at the later solution.
      - text: '\(\frac{5}{16}\)'
        mistake: |-
          This is the time at the vertex, when the kernel stops rising. It is then 21.75 inches above the counter, not 15.
      - text: '\(\frac{3}{8}\)'
        mistake: |-
          This subtracts the two solutions, which tells how long the kernel stays above 15 inches. The question asks for the time measured from the pop.
      - text: '\(\frac{1}{2}\)'
        correct: true
    check: '-192*answer^2 + 120*answer + 3 == 15 and answer > 120/(2*192)'
    rationale: |-
      Set the height equal to 15, move everything to one side, and divide by \(-12\) to make the numbers manageable.
      \[-192t^2 + 120t - 12 = 0\]
      \[16t^2 - 10t + 1 = 0\]
      \[(8t - 1)(2t - 1) = 0\]
      The kernel passes this height twice, first rising at \(t = \frac{1}{8}\) and then falling at \(t = \frac{1}{2}\). Moving downward means the later time.
      Calculator: graph the function with \(y = 15\) and read the intersection to the right of the vertex.

  - id: nle-082
    difficulty: hard
    topic: radical-parameter-count
    stem: |-
      \[y = x^2\sqrt{k - 3x}\]
      \[y = (4x + 45)\sqrt{k - 3x}\]
      In the given equations, \(k\) is an integer constant. The graphs of the equations in the \(xy\)-plane have exactly two points in common. What is the sum of the least and greatest possible values of \(k\)?
    answers: ['13']
    check: 'roots = polynomialRoot(-45, -4, 1); hasTwoIntersections(k) = (k - 3*roots[1] > 0) + (k - 3*roots[2] > 0) + 1 == 2; constants = filter(-100:100, hasTwoIntersections); answer == min(constants) + max(constants)'
    rationale: |-
      Set the right sides equal, subtract, and factor. Dividing by the radical would lose a solution.
      \[(x + 5)(x - 9)\sqrt{k - 3x} = 0\]
      The radical is zero at \(x = \frac{k}{3}\), so that is always one solution. The graphs exist only for \(x \le \frac{k}{3}\), so \(-5\) and 9 each add another point only when they are less than \(\frac{k}{3}\). For exactly two points, \(-5\) must add one and 9 must not.
      \[-5 < \frac{k}{3} \le 9\]
      \[-15 < k \le 27\]
      The endpoints differ: \(k = -15\) leaves only \(x = -5\), while \(k = 27\) gives both \(-5\) and 9. The least and greatest integers are \(-14\) and 27, and their sum is 13.

  - id: nle-083
    difficulty: hard
    topic: radical-parameter-count
    stem: |-
      \[5\sqrt{2 - x} = n - x\]
      The given equation has no real solution, and \(n\) is an integer constant. What is the least possible value of \(n\)?
    choices:
      - text: '3'
        mistake: |-
          This assumes that \(n\) only has to exceed 2, the value that works at the endpoint \(x = 2\). The line still meets the curve for larger values, up to 8.25.
      - text: '7'
        mistake: |-
          This finds that \(5u - u^2\) is at most 6.25 but loses the 2 from \(x = 2 - u^2\). The true bound is 8.25.
      - text: '8'
        mistake: |-
          This rounds 8.25 down. With \(n = 8\), the equation still has the solutions \(x = -2\) and \(x = -7\), so round up instead.
      - text: '9'
        correct: true
    check: 'getDiscriminant(c) = (25 - 2*c)^2 - 4*(c^2 - 50); getDiscriminant(answer) < 0 and getDiscriminant(answer - 1) >= 0'
    rationale: |-
      Let \(u = \sqrt{2 - x}\), so \(u \ge 0\) and \(x = 2 - u^2\). Substituting removes the radical without introducing extraneous solutions.
      \[5u = n - 2 + u^2\]
      \[n = -u^2 + 5u + 2\]
      The right side is a downward-opening parabola with its vertex at \(u = 2.5\), where its value is 8.25. For \(u \ge 2.5\), it takes every value from 8.25 down, so each such \(n\) gives a solution.
      There is no solution exactly when \(n > 8.25\), and the least such integer is 9.
      Calculator: graph \(y = x + 5\sqrt{2 - x}\) and find its greatest height.

  - id: nle-084
    difficulty: medium
    topic: uniform-border-width
    context: true
    figure:
      kind: geometry
      description: A rectangle 14 inches long and 10 inches high is surrounded by a shaded border that is x inches wide on all four sides.
      toScale: false
      points: {_A: [0, 0], _B: [20, 0], _C: [20, 16], _D: [0, 16], _E: [3, 3], _F: [17, 3], _G: [17, 13], _H: [3, 13], _P: [10, 13], _Q: [10, 16]}
      paths: [[_A, _B, _C, _D, _A], [_E, _F, _G, _H, _E]]
      dashedPaths: [[_P, _Q]]
      shadedPolygons: [[_A, _B, _C, _D, _A, _E, _H, _G, _F, _E]]
      texts: [{at: [10, 4.2], text: 14 in.}, {at: [5.3, 8], text: 10 in.}, {at: [11, 14.5], text: x}]
    stem: |-
      A framer surrounds a rectangular print that measures 14 inches by 10 inches with a frame that is \(x\) inches wide on every side, as shown. The frame does not overlap the print. Together, the print and the frame cover 252 square inches. What is the value of \(x\)?
    choices:
      - text: '2'
        correct: true
      - text: '\(\frac{7}{3}\)'
        mistake: |-
          This divides the frame’s area, 112, by the print’s perimeter, 48. That counts the four strips along the sides but leaves out the four corner squares.
      - text: '4'
        mistake: |-
          This solves \((14 + x)(10 + x) = 252\). The frame is on both ends of each dimension, so each one grows by \(2x\).
      - text: '14'
        mistake: |-
          This misreads the factor \(x + 14\), whose solution is \(-14\). A width can’t be negative, and dropping the sign doesn’t produce a solution.
    check: '(14 + 2*answer)*(10 + 2*answer) == 252'
    rationale: |-
      The frame adds \(x\) inches at both ends of each dimension, so the outer rectangle measures \(14 + 2x\) by \(10 + 2x\). Its area is the combined area.
      \[(14 + 2x)(10 + 2x) = 252\]
      Expand, subtract 252, and divide by 4 so that the equation is easy to factor.
      \[x^2 + 12x - 28 = 0\]
      \[(x + 14)(x - 2) = 0\]
      A width must be positive, so \(x = 2\).
      Calculator: enter the area equation and keep the positive solution.

  - id: nle-085
    difficulty: hard
    topic: uniform-border-width
    context: true
    figure:
      kind: geometry
      description: A rectangular lawn has a shaded strip of uniform width w just inside all four edges. The rectangle that remains in the middle is labeled Not mowed.
      toScale: false
      points: {_A: [0, 0], _B: [24, 0], _C: [24, 16], _D: [0, 16], _E: [3, 3], _F: [21, 3], _G: [21, 13], _H: [3, 13], _P: [12, 13], _Q: [12, 16]}
      paths: [[_A, _B, _C, _D, _A], [_E, _F, _G, _H, _E]]
      dashedPaths: [[_P, _Q]]
      shadedPolygons: [[_A, _B, _C, _D, _A, _E, _H, _G, _F, _E]]
      texts: [{at: [12, 8], text: Not mowed}, {at: [13.2, 14.5], text: w}]
    stem: |-
      A worker for a lawn care business starts on a rectangular lawn by mowing a strip of uniform width \(w\) feet just inside all four edges, as shown. The perimeter of the entire lawn is 280 feet, and the area of the mowed strip is 1,875 square feet. What is the perimeter, in feet, of the rectangular region that has not been mowed?
    answers: ['220']
    check: 'w = (280 - answer)/8; answer > 0 and 80*60 - (80 - 2*w)*(60 - 2*w) == 1875 and 90*50 - (90 - 2*w)*(50 - 2*w) == 1875'
    rationale: |-
      The lawn’s dimensions aren’t given, so call them \(a\) and \(b\). The strip’s area is the whole lawn minus the inner rectangle.
      \[ab - (a - 2w)(b - 2w)\]
      This simplifies to \(2(a + b)w - 4w^2\), and \(2(a + b)\) is the known perimeter.
      \[280w - 4w^2 = 1{,}875\]
      \[(2w - 15)(2w - 125) = 0\]
      The shorter side is at most 70 feet, so two strips 62.5 feet wide can’t fit. Thus \(w = 7.5\). Each of the four inner sides is \(2w\) shorter than the matching outer side.
      \[280 - 8(7.5) = 220\]
      Calculator: enter \(280x - 4x^2 = 1875\) to get 7.5 and 62.5 without factoring.

  - id: nle-086
    difficulty: hard
    topic: uniform-border-width
    context: true
    figure:
      kind: geometry
      description: A long rectangle labeled Storage region is surrounded on all four sides by a shaded aisle of uniform width. The outer edge of the aisle is also a rectangle.
      toScale: false
      points: {_A: [0, 0], _B: [30, 0], _C: [30, 15], _D: [0, 15], _E: [3, 3], _F: [27, 3], _G: [27, 12], _H: [3, 12]}
      paths: [[_A, _B, _C, _D, _A], [_E, _F, _G, _H, _E]]
      shadedPolygons: [[_A, _B, _C, _D, _A, _E, _H, _G, _F, _E]]
      texts: [{at: [15, 7.5], text: Storage region}, {at: [15, 13.5], text: Aisle}]
    stem: |-
      A food bank stacks crates in a rectangular storage region that is 3 times as long as it is wide. An aisle of uniform width surrounds the region, as shown. The area of the aisle is 28% of the area of the storage region, and the outer edge of the aisle has a perimeter of 308 feet. How many feet wide is the aisle?
    choices:
      - text: '3.5'
        correct: true
      - text: '3.85'
        mistake: |-
          This uses 308 as the perimeter of the storage region, making the region 38.5 feet wide. The 308 feet runs around the outside of the aisle.
      - text: '7'
        mistake: |-
          This adds the aisle’s width to each dimension only once. The aisle lies on both sides, so 7 feet is the combined width of two strips.
      - text: '35'
        mistake: |-
          This is the width of the storage region, which you find along the way. The aisle is only one-tenth as wide as that.
    check: 's = (308 - 8*answer)/8; (s + 2*answer)*(3*s + 2*answer) - 3*s^2 == 0.28*3*s^2'
    rationale: |-
      Let the storage region measure \(s\) by \(3s\), and let the aisle be \(x\) feet wide. The aisle consists of four strips with total area \(8sx\) and four corner squares.
      \[8sx + 4x^2 = 0.28(3s^2)\]
      Multiply by 25 to clear the decimals, and factor.
      \[100x^2 + 200sx - 21s^2 = 0\]
      \[(10x - s)(10x + 21s) = 0\]
      Both lengths are positive, so \(s = 10x\). The outer rectangle then measures \(12x\) by \(32x\), and its perimeter determines the width.
      \[88x = 308\]
      \[x = 3.5\]

  - id: nle-087
    difficulty: easy
    topic: cubic-common-factor-solve
    stem: |-
      \[x^3 - 121x = 0\]
      What is the positive solution to the given equation?
    answers: ['11']
    check: 'answer > 0 and answer^3 - 121*answer == 0'
    rationale: |-
      Both terms contain \(x\), so factor it out. What remains is a difference of squares, which factors again.
      \[x(x^2 - 121) = 0\]
      \[x(x - 11)(x + 11) = 0\]
      A product is zero when any one of its factors is zero, so the solutions are 0, 11, and \(-11\). Zero is neither positive nor negative, which leaves 11 as the only positive solution.

  - id: nle-088
    difficulty: medium
    topic: cubic-common-factor-solve
    stem: |-
      \[2x^3 + 6x^2 = 56x\]
      The solutions to the given equation are \(a\), \(b\), and \(c\), where \(a < b < c\). What is the value of \(b - a\)?
    choices:
      - text: '\(-7\)'
        mistake: |-
          This is the least solution, or \(a - b\). Subtracting the negative number \(a\) from \(b\) gives a positive result.
      - text: '4'
        mistake: |-
          This reverses the signs in the factors, getting the solutions \(-4\), 0, and 7. The factor \(x + 7\) is zero at \(-7\), not 7.
      - text: '7'
        correct: true
      - text: '11'
        mistake: |-
          This uses 4 as the second solution, which happens if you divide by \(x\) and lose 0. The value 4 is actually \(c\).
    check: 'd = sqrt(6^2 + 4*2*56); r = sort([0, (-6 + d)/4, (-6 - d)/4]); answer == r[2] - r[1]'
    rationale: |-
      Move every term to the left and factor out \(2x\). Don’t divide by \(x\), because that would discard one of the three solutions.
      \[2x(x^2 + 3x - 28) = 0\]
      \[2x(x + 7)(x - 4) = 0\]
      From least to greatest, the solutions are \(-7\), 0, and 4. So \(a = -7\) and \(b = 0\).
      \[b - a = 0 - (-7) = 7\]
      Calculator: graph \(y = 2x^3 + 6x^2 - 56x\) and read its three zeros from left to right.

  - id: nle-089
    difficulty: medium
    topic: cubic-common-factor-solve
    stem: |-
      What is the sum of all values of \(z\) that satisfy \(z^2(2z + 7) = 9(2z + 7)\)?
    choices:
      - text: '\(-\frac{7}{2}\)'
        correct: true
      - text: '\(-\frac{1}{2}\)'
        mistake: |-
          This adds only \(-\frac{7}{2}\) and 3. The equation \(z^2 = 9\) has a negative solution too, so \(-3\) belongs in the sum.
      - text: '0'
        mistake: |-
          This divides both sides by \(2z + 7\) and adds 3 and \(-3\). Dividing loses the solution that makes the shared factor zero.
      - text: '\(\frac{7}{2}\)'
        mistake: |-
          This has the wrong sign for the solution from the shared factor. Solving \(2z + 7 = 0\) gives \(2z = -7\), so that solution is negative.
    check: 'g(t) = t^2*(2*t + 7) - 9*(2*t + 7); isRoot(t) = g(t) == 0; r = filter((-20:20)/2, isRoot); count(r) == 3 and answer == sum(r)'
    rationale: |-
      Both sides contain the factor \(2z + 7\). It might equal zero, so instead of dividing by it, subtract the right side and factor it out.
      \[(2z + 7)(z^2 - 9) = 0\]
      \[(2z + 7)(z - 3)(z + 3) = 0\]
      The solutions are \(-\frac{7}{2}\), 3, and \(-3\). The last two are opposites and cancel when you add them, so the sum of all three is \(-\frac{7}{2}\).
      Calculator: enter the equation with \(x\) in place of \(z\), and add the three solutions.

  - id: nle-090
    difficulty: medium
    topic: two-parabolas-intersection
    stem: |-
      \[y = 2x^2 - 5x + 1\]
      \[y = x^2 + x + 8\]
      In the \(xy\)-plane, the graphs of the given equations intersect at two points. What is the sum of the \(y\)-coordinates of these two points?
    choices:
      - text: '6'
        mistake: |-
          This adds the \(x\)-coordinates, 7 and \(-1\). Each must be substituted into one of the equations to get a \(y\)-coordinate.
      - text: '60'
        mistake: |-
          This reverses the signs of the solutions and substitutes \(-7\) and 1 into the second equation. Those two points aren’t on the first parabola.
      - text: '70'
        mistake: |-
          This evaluates \((-1)^2\) as \(-1\) in the second equation, getting 6 for one \(y\)-coordinate. The square is positive, so that coordinate is 8.
      - text: '72'
        correct: true
    check: 'f(t) = 2*t^2 - 5*t + 1; d = sqrt((-5 - 1)^2 - 4*(1 - 8)); answer == f((6 + d)/2) + f((6 - d)/2)'
    rationale: |-
      At an intersection the two equations give the same \(y\), so set their right sides equal and factor.
      \[2x^2 - 5x + 1 = x^2 + x + 8\]
      \[x^2 - 6x - 7 = 0\]
      \[(x - 7)(x + 1) = 0\]
      Substituting \(x = 7\) and \(x = -1\) into either equation gives the points \((7, 64)\) and \((-1, 8)\). Their \(y\)-coordinates add to 72.
      Calculator: graph both parabolas and zoom out, since one intersection is far above the usual window.

  - id: nle-091
    difficulty: hard
    topic: two-parabolas-intersection
    stem: |-
      \[y = ax^2 + 5x + a\]
      \[y = 3x^2 - 7x + 8\]
      In the given equations, \(a\) is a nonzero constant. The graphs of the equations in the \(xy\)-plane have exactly one point in common. What is the sum of all possible values of \(a\)?
    choices:
      - text: '3'
        mistake: |-
          This finds only the case in which the squared terms cancel. The parabolas also share just one point when the discriminant is zero.
      - text: '11'
        mistake: |-
          This adds only 12 and \(-1\), the values that make the discriminant zero. When \(a = 3\), the combined equation is linear and also has exactly one solution.
      - text: '14'
        correct: true
      - text: '15'
        mistake: |-
          This adds 3 and 12 but discards \(-1\). A negative value is allowed: that parabola opens downward and touches the other one at a single point.
    check: 'hasOneIntersection(v) = v != 0 and (v == 3 or (5 + 7)^2 - 4*(v - 3)*(v - 8) == 0); answer == sum(filter(-50:50, hasOneIntersection))'
    rationale: |-
      Subtract the second equation from the first to find where the graphs meet.
      \[(a - 3)x^2 + 12x + (a - 8) = 0\]
      If this equation is quadratic, one solution requires a discriminant of zero.
      \[144 - 4(a - 3)(a - 8) = 0\]
      \[a^2 - 11a - 12 = 0\]
      So \(a = 12\) or \(a = -1\). But the leading coefficient can also vanish. When \(a = 3\), the equation is \(12x - 5 = 0\), which has exactly one solution as well. Add all three values.
      \[12 + (-1) + 3 = 14\]

  - id: nle-092
    difficulty: hard
    topic: two-parabolas-intersection
    stem: |-
      The functions \(f\) and \(g\) are defined as follows, where \(h\) is a positive constant.
      \[f(x) = 3x^2 + 2\]
      \[g(x) = 29 - (x - h)^2\]
      In the \(xy\)-plane, the graphs of \(y = f(x)\) and \(y = g(x)\) intersect at exactly one point, \((p, q)\). What is the value of \(q\)?
    answers: ['35/4']
    check: 'p = sqrt((answer - 2)/3); h = p + sqrt(29 - answer); (2*h)^2 == 4*(3 + 1)*(h^2 + 2 - 29)'
    rationale: |-
      The vertices are at different heights, so the graphs don’t meet at a shared vertex. Set the functions equal, expand, and collect terms.
      \[4x^2 - 2hx + h^2 - 27 = 0\]
      One intersection means that the discriminant is zero.
      \[4h^2 - 16(h^2 - 27) = 0\]
      \[h^2 = 36\]
      Since \(h\) is positive, \(h = 6\). The equation becomes \(4x^2 - 12x + 9 = 0\), or \((2x - 3)^2 = 0\), so \(p = \frac{3}{2}\). Evaluate either function there.
      \[q = 3\left(\frac{3}{2}\right)^2 + 2 = \frac{35}{4}\]

  - id: nle-093
    difficulty: easy
    topic: table-equation-solution
    figure: {kind: table, columns: ['\(x\)', '\(f(x)\)', '\(g(x)\)'], rows: [[0, 3, 11], [1, 4, 9], [2, 7, 7], [3, 12, 5]]}
    stem: |-
      The table gives four values of \(x\) and the corresponding values of the quadratic function \(f\) and the linear function \(g\). Which of the following is a solution to the equation \(f(x) = g(x)\)?
    choices:
      - text: '0'
        mistake: |-
          This input gives the \(y\)-intercepts of the two graphs, 3 and 11. Those outputs are different, so the equation is false there.
      - text: '2'
        correct: true
      - text: '3'
        mistake: |-
          The number 3 appears in the table as both an input and an output, but that doesn’t matter. At \(x = 3\), the outputs are 12 and 5.
      - text: '7'
        mistake: |-
          This is the output that the two functions share. A solution is the input \(x\) that produces it, found in the first column.
    check: 'answer^2 + 3 == 11 - 2*answer'
    rationale: |-
      The equation \(f(x) = g(x)\) asks for an input at which the two functions have the same output. Go down the table and compare the two output columns in each row.
      They match in the row where both show 7. The input in that row is 2, so \(f(2) = g(2)\), and 2 is a solution to the equation.

  - id: nle-094
    difficulty: easy
    topic: table-equation-solution
    figure: {kind: table, columns: ['\(x\)', '\(p(x)\)', '\(q(x)\)'], rows: [[1, 3, 9], [2, 6, 12], [3, 12, 17], [4, 24, 24], [5, 48, 33]]}
    stem: |-
      Selected values of two nonlinear functions, \(p\) and \(q\), are shown in the table. At which of the following points do the graphs of \(y = p(x)\) and \(y = q(x)\) intersect in the \(xy\)-plane?
    choices:
      - text: '\((2, 12)\)'
        mistake: |-
          This point is on the graph of \(q\) only. Both functions reach 12, but at different inputs, and \(p(2)\) is just 6.
      - text: '\((3, 12)\)'
        mistake: |-
          This point is on the graph of \(p\) only. At the same input, \(q(3) = 17\), so the graph of \(q\) passes above it.
      - text: '\((4, 24)\)'
        correct: true
      - text: '\((24, 24)\)'
        mistake: |-
          This pairs the two matching outputs with each other. The first coordinate of a point is the input, which is 4 in that row.
    check: 'answer[2] == 3*2^(answer[1] - 1) and answer[2] == answer[1]^2 + 8'
    rationale: |-
      Two graphs intersect where the same input gives the same output for both functions, so look for a single row with matching outputs.
      When \(x = 4\), both \(p(x)\) and \(q(x)\) equal 24. A point lists the input first and the output second, so the point \((4, 24)\) lies on both graphs. Matching outputs in different rows don’t count.

  - id: nle-095
    difficulty: medium
    topic: table-equation-solution
    context: true
    figure: {kind: table, columns: ['\(t\)', '\(f(t)\)', '\(g(t)\)'], rows: [[1, 6, 12], [2, 14, 14], [3, 19, 17], [4, 26, 13], [5, 30, 18]]}
    stem: |-
      The functions \(f\) and \(g\) give the numbers of beaver dams on the north branch and the south branch of a river, respectively, \(t\) years after a survey began. The table shows some values of these functions. Which value of \(t\) satisfies the equation \(f(t) - 2g(t) = 0\)?
    choices:
      - text: '1'
        mistake: |-
          This reverses the relationship. After 1 year the south branch has twice as many dams as the north, and \(6 - 2(12)\) is \(-18\).
      - text: '2'
        mistake: |-
          This solves \(f(t) = g(t)\), ignoring the coefficient 2. With 14 dams on each branch, the left side equals \(-14\), not zero.
      - text: '3'
        mistake: |-
          In this year, \(f(t)\) is 2 more than \(g(t)\). The equation multiplies \(g(t)\) by 2, so you need twice as many dams.
      - text: '4'
        correct: true
    check: 'north = [6, 14, 19, 26, 30]; south = [12, 14, 17, 13, 18]; north[answer] - 2*south[answer] == 0'
    rationale: |-
      Rearrange the equation to see what it says about the two columns.
      \[f(t) = 2g(t)\]
      You need a year in which the north branch has twice as many dams as the south branch. Doubling the values of \(g(t)\) gives 24, 28, 34, 26, and 36. The only one that matches \(f(t)\) in the same row is 26, at \(t = 4\).

  - id: nle-096
    difficulty: hard
    topic: related-roots-constant
    stem: |-
      \[2x^2 - kx + k + 1 = 0\]
      In the given equation, \(k\) is a constant. The equation has two real solutions that differ by \(\frac{5}{2}\). What is the product of all possible values of \(k\)?
    choices:
      - text: '\(-33\)'
        correct: true
      - text: '\(-\frac{57}{4}\)'
        mistake: |-
          This sets the square root of the discriminant equal to \(\frac{5}{2}\). The gap between the solutions is that root divided by the leading coefficient, 2.
      - text: '\(-8\)'
        mistake: |-
          This sets the discriminant \(k^2 - 8k - 8\) equal to zero. That makes the two solutions equal instead of \(\frac{5}{2}\) apart.
      - text: '8'
        mistake: |-
          This adds the two possible values of \(k\), which are 11 and \(-3\). The question asks you to multiply those values.
    check: 'hasRequiredGap(v) = v^2 - 4*2*(v + 1) == (2*5/2)^2; answer == prod(filter(-50:50, hasRequiredGap))'
    rationale: |-
      Apply the quadratic formula, treating all of \(k + 1\) as the constant term.
      \[x = \frac{k \pm \sqrt{k^2 - 8k - 8}}{4}\]
      Subtracting one solution from the other leaves twice the radical over 4, and this gap is given.
      \[\frac{\sqrt{k^2 - 8k - 8}}{2} = \frac{5}{2}\]
      Multiply by 2, square both sides, and factor.
      \[k^2 - 8k - 33 = 0\]
      \[(k - 11)(k + 3) = 0\]
      Both 11 and \(-3\) make the discriminant 25, so both are possible. Their product is \(-33\).

  - id: nle-097
    difficulty: hard
    topic: related-roots-constant
    stem: |-
      The two solutions to the equation \(4x^2 + bx + c = 0\), where \(b\) and \(c\) are constants, are both positive, and one solution is 50% greater than the other. Which expression gives \(c\) in terms of \(b\)?
    choices:
      - text: '\(\frac{3b^2}{200}\)'
        mistake: |-
          This is the product of the solutions, which equals \(\frac{c}{4}\). Multiply it by the leading coefficient, 4, to get \(c\).
      - text: '\(\frac{b^2}{18}\)'
        mistake: |-
          This makes one solution 50% of the other, a ratio of 1 to 2. Being 50% greater means a ratio of 3 to 2.
      - text: '\(\frac{3b^2}{50}\)'
        correct: true
      - text: '\(\frac{6b^2}{25}\)'
        mistake: |-
          This takes the sum of the solutions to be \(-b\) and their product to be \(c\). Both must be divided by the leading coefficient, 4.
    check: 'r = (-b/4)/(1 + 1.5); answer == -(4*r^2 + b*r)'
    rationale: |-
      A number 50% greater than another is 1.5 times as large, so call the solutions \(2r\) and \(3r\). Their sum is \(-\frac{b}{4}\), which gives \(r\) in terms of \(b\).
      \[5r = -\frac{b}{4}\]
      \[r = -\frac{b}{20}\]
      The product of the solutions is \(\frac{c}{4}\), so \(6r^2 = \frac{c}{4}\). Multiply by 4 and substitute for \(r\) to leave only the two constants.
      \[c = 24r^2 = 24 \cdot \frac{b^2}{400}\]
      \[c = \frac{3b^2}{50}\]

  - id: nle-098
    difficulty: hard
    topic: related-roots-constant
    stem: |-
      \[2x(6 - x) = m\]
      The given equation, in which \(m\) is a constant, has the two solutions \(r\) and \(s\). If \(r^2 - s^2 = 42\), what is the value of \(m\)?
    choices:
      - text: '\(-\frac{13}{2}\)'
        correct: true
      - text: '\(-\frac{13}{4}\)'
        mistake: |-
          This is the product of the solutions. Because the leading coefficient in standard form is 2, that product is only half of \(m\).
      - text: '\(\frac{13}{2}\)'
        mistake: |-
          This is the greater solution, \(r\), or the result of a sign error in standard form. Substituting either solution into \(2x(6 - x)\) gives a negative number.
      - text: '7'
        mistake: |-
          This is \(r - s\), found by dividing 42 by the sum of the solutions. You still need to find a solution and substitute it.
    check: 'd = sqrt(12^2 - 4*2*answer); ((12 + d)/4)^2 - ((12 - d)/4)^2 == 42'
    rationale: |-
      In standard form the equation is \(2x^2 - 12x + m = 0\), so its solutions add to 6 whatever \(m\) is. Factor the difference of squares to make use of that sum.
      \[(r + s)(r - s) = 42\]
      \[r - s = 7\]
      Two numbers with a sum of 6 and a difference of 7 are \(r = \frac{13}{2}\) and \(s = -\frac{1}{2}\). Substitute either one into the given equation.
      \[m = 2\left(\frac{13}{2}\right)\left(-\frac{1}{2}\right) = -\frac{13}{2}\]

  - id: nle-099
    difficulty: medium
    topic: combined-rate-equation
    context: true
    stem: |-
      A group of friends booked an escape room for a flat fee of $180, to be shared equally. When 3 more friends joined the group, the fee stayed the same and each person’s share decreased by $5. How many people were in the group after the 3 friends joined?
    choices:
      - text: '9'
        mistake: |-
          This is the size of the original group, the value of \(n\). The question asks for the size after 3 more friends joined.
      - text: '12'
        correct: true
      - text: '15'
        mistake: |-
          This misreads the factor \(n + 12\) as \(n = 12\) and then adds 3. Going from 12 people to 15 lowers each share by only $3.
      - text: '36'
        mistake: |-
          This divides $180 by $5, as though each person paid $5. That amount is the drop in each share, not the share itself.
    check: '180/(answer - 3) - 180/answer == 5'
    rationale: |-
      Let \(n\) be the original number of people. Each share is the fee divided by the group’s size, and the old share is $5 more than the new one.
      \[\frac{180}{n} - \frac{180}{n + 3} = 5\]
      Multiply by \(n(n + 3)\) to clear the fractions, and then divide by 5 and factor.
      \[540 = 5n(n + 3)\]
      \[(n + 12)(n - 9) = 0\]
      The group started with 9 people, so it ended with 12. The share fell from $20 to $15, as required.
      Calculator: enter the first equation with \(x\) in place of \(n\), and add 3 to the positive solution.

  - id: nle-100
    difficulty: hard
    topic: combined-rate-equation
    context: true
    stem: |-
      A citrus packing house has two machines, each of which packs oranges at its own constant rate. Working alone, the older machine would take 8 hours longer than the newer machine to pack a certain shipment. The newer machine worked on this shipment alone for 4 hours, and then both machines worked for 5 more hours to finish it. How many hours would the shipment have taken if both machines had worked from the start?
    choices:
      - text: '6'
        mistake: |-
          This halves the newer machine’s 12 hours, as if the two machines were equally fast. The older one packs less than half of the shipment.
      - text: '7'
        mistake: |-
          This assumes that two machines would do the 4 solo hours of work in 2 hours. The older machine is slower, so that work takes 2.5 hours.
      - text: '7.5'
        correct: true
      - text: '12'
        mistake: |-
          This is the time that the newer machine would need by itself. With the older machine helping throughout, the shipment is finished sooner.
    check: 't = (2*answer - 8 + sqrt((8 - 2*answer)^2 + 32*answer))/2; 4/t + 5*(1/t + 1/(t + 8)) == 1'
    rationale: |-
      Let \(t\) be the hours the newer machine needs alone, so the older one needs \(t + 8\). The newer machine ran for 9 hours in all and the older for 5, and their fractions of the job add to 1.
      \[\frac{9}{t} + \frac{5}{t + 8} = 1\]
      Clear the denominators and factor.
      \[t^2 - 6t - 72 = 0\]
      \[(t - 12)(t + 6) = 0\]
      Alone, the machines need 12 hours and 20 hours. Add their rates to find the fraction they pack together each hour.
      \[\frac{1}{12} + \frac{1}{20} = \frac{2}{15}\]
      The whole shipment would take \(\frac{15}{2}\), or 7.5, hours.
      Calculator: enter the first equation with \(x\) in place of \(t\) to get 12 without factoring.
