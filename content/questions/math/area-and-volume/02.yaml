subskill: Area and volume
questions:
  - id: vol-026
    difficulty: easy
    topic: side-from-area
    context: true
    stem: |-
      A photographer prints a rectangular portrait that has an area of 432 square inches. The portrait is 18 inches wide. What is its height, in inches?
    answers: ['24']
    check: '18*answer == 432'
    rationale: |-
      The area of a rectangle is its width times its height. You know the area and the width, so write that relationship with \(h\) for the unknown height.
      \[18h = 432\]
      Divide both sides by 18 to undo the multiplication.
      \[h = 24\]
      The portrait is 24 inches tall. Multiplying 18 by 24 confirms the given area.

  - id: vol-027
    difficulty: medium
    topic: side-from-area
    context: true
    stem: |-
      Biologists tracking a wolf pack mark off a rectangular study region with an area of 324 square kilometers. The region is 4 times as long as it is wide. What is the total length, in kilometers, of the boundary of the region?
    choices:
      - text: '36'
        mistake: |-
          This is the length of one long side of the region. The boundary is made up of two long sides and two short sides.
      - text: '45'
        mistake: |-
          This adds one length and one width, \(36 + 9\). That distance reaches only the opposite corner, halfway around the region.
      - text: '72'
        mistake: |-
          This treats the region as a square with side \(\sqrt{324} = 18\). A long, narrow rectangle with the same area has a longer boundary.
      - text: '90'
        correct: true
    check: 'w = answer/(2*(1 + 4)); w*4*w == 324'
    rationale: |-
      The length of the boundary is the perimeter, so you need both dimensions. Let the width be \(w\), which makes the length \(4w\), and set their product equal to the area.
      \[4w^2 = 324\]
      \[w^2 = 81\]
      The width is 9 kilometers and the length is 36 kilometers. Add all four sides.
      \[2(9) + 2(36) = 90\]

  - id: vol-028
    difficulty: medium
    topic: pyramid-cone-slant
    figure:
      kind: geometry
      description: A right circular cone has vertex V. Point O is the center of its base and point A is on the edge of the base. OA = 9 and VA = 15, and segment VO is perpendicular to OA.
      toScale: false
      points: {O: [0, 0], A: [9, 0], _B: [-9, 0], V: [0, 13]}
      paths: [[_B, V, A]]
      dashedPaths: [[V, O, A]]
      circles:
        - {center: O, radius: 9, radiusY: 2.8, degrees: [180, 360]}
        - {center: O, radius: 9, radiusY: 2.8, degrees: [0, 180], dashed: true}
      sides: [{between: [V, A], text: 15}]
      angles: [{at: [V, O, A], right: true}]
      texts: [{at: [4, -1.1], text: '9'}]
      labelPositions: {O: w, A: e, V: n}
    stem: |-
      For the right circular cone shown, \(O\) is the center of the base, \(OA = 9\) inches, and \(VA = 15\) inches. What is the volume, in cubic inches, of the cone?
    choices:
      - text: '\(324\pi\)'
        correct: true
      - text: '\(405\pi\)'
        mistake: |-
          This uses the slant height, 15, as the height. The height runs straight from the vertex to the center of the base and is shorter.
      - text: '\(432\pi\)'
        mistake: |-
          This finds the missing length, 12, but then uses it as the radius and 9 as the height. The radius is the length that lies in the base.
      - text: '\(972\pi\)'
        mistake: |-
          This is the volume of a cylinder with radius 9 and height 12. A cone with the same base and height holds one-third as much.
    check: 'answer == pi*9^2*sqrt(15^2 - 9^2)/3'
    rationale: |-
      The volume formula needs the height \(VO\), but the figure gives the slant height. The height and the radius are the legs of a right triangle whose hypotenuse is the slant height, so use the Pythagorean theorem.
      \[VO = \sqrt{15^2 - 9^2} = 12\]
      Now substitute the radius and the true height into the formula for a cone.
      \[\frac{1}{3}\pi(9)^2(12) = 324\pi\]

  - id: vol-029
    difficulty: hard
    topic: pyramid-cone-slant
    figure:
      kind: geometry
      description: A right square pyramid has vertex V. A dashed segment joins V to the center of the base, O, and is perpendicular to the base. Its length is 24.
      toScale: false
      points: {_A: [0, 0], _B: [22, 0], _C: [32, 7], _D: [10, 7], O: [16, 3.5], V: [16, 26]}
      paths: [[V, _A, _B, _C, V, _B]]
      dashedPaths: [[_A, _D, _C], [_D, V], [V, O]]
      dots: [O]
      texts: [{at: [14, 10], text: '24'}]
      labelPositions: {O: w, V: n}
    stem: |-
      The right square pyramid shown has a height, \(VO\), of 24 centimeters. The total surface area of the pyramid, including its base, is 3.6 times the area of its base. What is the volume, in cubic centimeters, of the pyramid?
    answers: ['3200']
    check: 's = sqrt(3*answer/24); s^2 + 2*s*sqrt(24^2 + (s/2)^2) == 3.6*s^2'
    rationale: |-
      Let the base have side \(s\), and let \(L\) be the height of each triangular face. The base accounts for 1 of the 3.6 base areas, so the four triangles account for the other 2.6.
      \[4\left(\frac{1}{2}sL\right) = 2.6s^2\]
      \[L = 1.3s\]
      The pyramid’s height and half of a base side are the legs of a right triangle with hypotenuse \(L\).
      \[24^2 + (0.5s)^2 = (1.3s)^2\]
      \[576 = 1.44s^2\]
      So the area of the base is \(s^2 = 400\), which is all that the volume formula needs.
      \[\frac{1}{3}(400)(24) = 3{,}200\]

  - id: vol-030
    difficulty: hard
    topic: pyramid-cone-slant
    figure:
      kind: geometry
      description: A sector of a circle with center O is bounded by radii OA and OB and by the longer arc from A to B. Its central angle measures 216 degrees.
      toScale: true
      points: {O: [0, 0], A: [-19.021, -6.18], B: [19.021, -6.18]}
      paths: [[A, O, B]]
      circles:
        - {center: O, radius: 20, degrees: [-18, 198]}
        - {center: O, radius: 3, degrees: [-18, 198]}
      texts: [{at: [0, 5.5], text: 216°}]
      labelPositions: {O: s, A: sw, B: se}
    stem: |-
      The sector shown has center \(O\) and an area of \(240\pi\) square units. When \(\overline{OA}\) is joined to \(\overline{OB}\) without overlap, the sector forms the curved surface of a right circular cone with vertex \(O\). What is the volume, in cubic units, of this cone?
    choices:
      - text: '\(768\pi\)'
        correct: true
      - text: '\(960\pi\)'
        mistake: |-
          This uses the sector’s radius, 20, as the height of the cone. That segment ends up on the sloping surface, so it is the slant height.
      - text: '\(1{,}024\pi\)'
        mistake: |-
          This switches the legs of the right triangle, using a radius of 16 and a height of 12. An arc of \(24\pi\) closes into a circle of radius 12.
      - text: '\(2{,}304\pi\)'
        mistake: |-
          This has the correct radius and height but uses \(\pi r^2h\), the volume of a cylinder. The volume of a cone is one-third of that.
    check: 'R = sqrt(240*360/216); r = R*216/360; answer == pi*r^2*sqrt(R^2 - r^2)/3'
    rationale: |-
      The sector is \(\frac{216}{360} = \frac{3}{5}\) of a circle. Use its area to find its radius, \(R\), which becomes the slant height of the cone.
      \[\frac{3}{5}\pi R^2 = 240\pi\]
      \[R = 20\]
      The sector’s arc becomes the circumference of the cone’s base, which gives the base radius \(r\).
      \[2\pi r = \frac{3}{5}(40\pi)\]
      \[r = 12\]
      The slant height is the hypotenuse of a right triangle whose legs are the radius and the height, so the height is \(\sqrt{20^2 - 12^2} = 16\).
      \[V = \frac{1}{3}\pi(12)^2(16) = 768\pi\]

  - id: vol-031
    difficulty: easy
    topic: sphere-cone-volume
    stem: |-
      What is the volume, in cubic millimeters, of a sphere with a radius of 9 millimeters?
    choices:
      - text: '\(36\pi\)'
        mistake: |-
          This treats \(9^3\) as \(9 \times 3 = 27\). The exponent means that three 9s are multiplied together, which gives 729.
      - text: '\(108\pi\)'
        mistake: |-
          This squares the radius, computing \(\frac{4}{3}\pi(81)\). A volume has three dimensions, so the radius of a sphere must be cubed.
      - text: '\(729\pi\)'
        mistake: |-
          This cubes the radius correctly but leaves out the \(\frac{4}{3}\) at the front of the formula for the volume of a sphere.
      - text: '\(972\pi\)'
        correct: true
    check: 'answer == 4/3*pi*9^3'
    rationale: |-
      The volume of a sphere depends only on its radius, through the formula \(V = \frac{4}{3}\pi r^3\). Substitute 9 for the radius and cube it before you multiply by the fraction.
      \[V = \frac{4}{3}\pi(9)^3\]
      \[V = \frac{4}{3}\pi(729) = 972\pi\]
      Every choice is written as a multiple of \(\pi\), so there is no need to convert the result to a decimal.

  - id: vol-032
    difficulty: easy
    topic: sphere-cone-volume
    stem: |-
      The base of a pyramid is a rectangle that measures 7 meters by 6 meters. The pyramid is 10 meters tall. What is its volume, in cubic meters?
    choices:
      - text: '42'
        mistake: |-
          This is the area of the rectangular base, in square meters. To get a volume, multiply it by the height and by one-third.
      - text: '140'
        correct: true
      - text: '210'
        mistake: |-
          This multiplies by \(\frac{1}{2}\), as in the area of a triangle. The fraction in the volume of a pyramid is \(\frac{1}{3}\).
      - text: '420'
        mistake: |-
          This is the volume of a box with the same base and height. A pyramid narrows to a point and fills only a third of that box.
    check: 'answer == 7*6*10/3'
    rationale: |-
      The volume of a pyramid is one-third of the area of its base times its height. The base here is a rectangle with an area of \(7(6) = 42\) square meters, and the height is 10 meters.
      \[V = \frac{1}{3}(42)(10) = 140\]
      The same one-third appears in the formula for a cone, which also narrows to a point.

  - id: vol-033
    difficulty: medium
    topic: sphere-cone-volume
    context: true
    stem: |-
      A dumpling restaurant serves broth in bowls. The inside of each bowl is half of a sphere with a diameter of 10 centimeters. Which of the following is closest to the volume of broth, in cubic centimeters, that fills one bowl to the rim?
    choices:
      - text: '262'
        correct: true
      - text: '524'
        mistake: |-
          This is the volume of a whole sphere with a radius of 5 centimeters. The bowl is only half of that sphere.
      - text: '2,094'
        mistake: |-
          This takes half of a sphere but uses 10 as the radius. The 10 centimeters is the diameter, so the radius is 5 centimeters.
      - text: '4,189'
        mistake: |-
          This puts 10 straight into the formula for a whole sphere. Both the diameter and the resulting volume need to be halved.
    check: 'answer == round(4/3*pi*(10/2)^3/2)'
    rationale: |-
      There are two things to halve here. The formula for a sphere uses the radius, which is half the diameter, or 5 centimeters.
      \[\frac{4}{3}\pi(5)^3 \approx 523.6\]
      That is the volume of a whole sphere. The bowl is half of one, so divide by 2.
      \[\frac{523.6}{2} = 261.8\]
      A full bowl holds about 262 cubic centimeters of broth.

  - id: vol-034
    difficulty: medium
    topic: liquid-displacement-height
    context: true
    stem: |-
      A baker keeps liquid sourdough starter in a jar with an inside radius of 4 centimeters, where the starter is 18 centimeters deep. The baker pours all of it into an empty jar with an inside radius of 6 centimeters. Both jars are right circular cylinders. If the volume of the starter does not change, what is its depth, in centimeters, in the second jar?
    choices:
      - text: '8'
        correct: true
      - text: '12'
        mistake: |-
          This multiplies 18 by \(\frac{4}{6}\), the ratio of the radii. The depth depends on the area of the base, so that ratio must be squared.
      - text: '16'
        mistake: |-
          This lowers the depth by 2 because the radius increased by 2. It is the volume that stays the same, not the sum of the radius and the depth.
      - text: '40.5'
        mistake: |-
          This multiplies 18 by \(\frac{36}{16}\), with the base areas reversed. The same amount of starter spreads out in a wider jar, so the depth must decrease.
    check: 'pi*6^2*answer == pi*4^2*18'
    rationale: |-
      Pouring changes the shape of the starter but not its volume. Find that volume from the first jar, using the depth as the height of a cylinder.
      \[\pi(4)^2(18) = 288\pi\]
      In the second jar, the same volume forms a cylinder with radius 6 and an unknown depth \(d\).
      \[\pi(6)^2d = 288\pi\]
      Dividing by \(36\pi\) gives a depth of 8 centimeters.

  - id: vol-035
    difficulty: hard
    topic: liquid-displacement-height
    context: true
    stem: |-
      A vase for a banquet table is a right circular cylinder partly filled with water. With 12 identical solid glass spheres in the vase, the water level is 16.5 centimeters above the bottom. When these are replaced by 5 solid glass spheres, each with twice the radius of an original sphere, the level is 20 centimeters above the bottom. In both cases the spheres are completely underwater, and no water is added or lost. How many centimeters above the bottom is the water level when the vase contains no spheres?
    answers: ['15']
    check: '(20 - answer)/(16.5 - answer) == 5*2^3/12'
    rationale: |-
      In a cylinder, the rise in the water level is proportional to the volume placed underwater. Let \(d\) be the level with no spheres, and let each small sphere raise it by \(u\). Doubling a sphere’s radius multiplies its volume by \(2^3 = 8\), so 5 large spheres act like 40 small ones.
      \[d + 12u = 16.5\]
      \[d + 40u = 20\]
      Subtracting gives \(28u = 3.5\), so \(u = 0.125\). Substitute this into the first equation.
      \[d = 16.5 - 12(0.125) = 15\]
      Neither the radius of the vase nor that of a sphere is needed.

  - id: vol-036
    difficulty: hard
    topic: liquid-displacement-height
    context: true
    stem: |-
      A solid metal block for a wind tunnel model is a right rectangular prism measuring 15 by 20 by 36 centimeters. It is being cleaned in a tall rectangular tank whose base measures 30 by 40 centimeters. When the block rests on the bottom of the tank on one of its largest faces, the water in the tank is 21 centimeters deep. The block is then turned to rest on one of its smallest faces, and no water is added or lost. What is the new depth, in centimeters, of the water?
    choices:
      - text: '12'
        mistake: |-
          This is the depth with the block removed from the tank. The upright block still occupies part of the base, so the water stands higher.
      - text: '15'
        mistake: |-
          This starts from the water’s own depth, 12, and adds the rise caused by the lowest 12 centimeters of the block. Rising water covers more of the block, so it rises further.
      - text: '16'
        correct: true
      - text: '21'
        mistake: |-
          The depth would stay the same only if the block stayed completely underwater. Upright, it is 36 centimeters tall, so much of it is above the surface.
    check: '30*40*answer - 15*20*min(answer, 36) == 30*40*21 - 20*36*min(21, 15)'
    rationale: |-
      On its largest face, the block is 15 centimeters tall and completely underwater. Subtract its volume to find the volume of the water alone.
      \[30(40)(21) - 15(20)(36)\]
      \[= 14{,}400\]
      On its smallest face, the block is 36 centimeters tall and sticks out of the water. The water now fills only the part of the tank’s base that the block doesn’t cover.
      \[30(40) - 15(20) = 900\]
      Divide the water’s volume by this area to get its depth.
      \[\frac{14{,}400}{900} = 16\]

  - id: vol-037
    difficulty: easy
    topic: surface-area-covering
    context: true
    stem: |-
      Volunteers who tag migrating monarch butterflies build a holding cage in the shape of a cube with edges 4 feet long. They cover all six faces with mesh, with no overlap. How many square feet of mesh do they use?
    choices:
      - text: '16'
        mistake: |-
          This is the area of just one square face. The mesh covers six faces of this size, including the top and the bottom.
      - text: '48'
        mistake: |-
          This uses \(4 \times 2 = 8\) as the area of each of the six faces. The area of a square is its side times itself, or 16.
      - text: '64'
        mistake: |-
          The value \(4^3\) is the volume, the space inside the cage. Mesh covers the outside, so you need the total area of the faces.
      - text: '96'
        correct: true
    check: 'answer == 6*4^2'
    rationale: |-
      Material that covers the outside of a solid is measured by its surface area. Each face of this cube is a square that is 4 feet on a side, so one face takes \(4^2 = 16\) square feet of mesh. All six faces are the same, so multiply by 6.
      \[6(16) = 96\]
      The volunteers use 96 square feet of mesh.

  - id: vol-038
    difficulty: medium
    topic: surface-area-covering
    context: true
    stem: |-
      The cargo bin of a delivery drone is a right rectangular prism with no top. It is 30 centimeters long, 24 centimeters wide, and 10 centimeters tall. A thin waterproof film covers the entire outside of the bin’s bottom and sides, with no overlap. What is the area, in square centimeters, of the film?
    choices:
      - text: '1,080'
        mistake: |-
          This covers only the four sides of the bin. The film also covers the bottom, which adds \(30(24) = 720\) square centimeters.
      - text: '1,800'
        correct: true
      - text: '2,520'
        mistake: |-
          This is the surface area of a closed box with six faces. The bin has no top, so one 30-by-24 face should be left out.
      - text: '7,200'
        mistake: |-
          Multiplying all three dimensions gives the bin’s volume in cubic centimeters. The amount of film is an area, found by adding the areas of the faces.
    check: 'answer == 2*(30*24 + 30*10 + 24*10) - 30*24'
    rationale: |-
      List the faces that are actually covered instead of using the formula for a closed box. There is one bottom, with an area of \(30(24) = 720\). There are two long sides, each \(30(10) = 300\), and two short sides, each \(24(10) = 240\). Add the areas of these five faces.
      \[720 + 2(300) + 2(240)\]
      \[= 1{,}800\]
      The film has an area of 1,800 square centimeters.

  - id: vol-039
    difficulty: medium
    topic: surface-area-covering
    context: true
    stem: |-
      A newspaper advertises on 4 pillars in a subway station. Each pillar is a right circular cylinder with a diameter of 3 feet and a height of 8 feet. Posters cover the entire curved surface of each pillar without overlapping. What is the total area, in square feet, of the posters?
    choices:
      - text: '\(24\pi\)'
        mistake: |-
          This is the area of the posters on a single pillar. The newspaper advertises on 4 pillars, so multiply this area by 4.
      - text: '\(48\pi\)'
        mistake: |-
          This uses \(\pi r\), or \(1.5\pi\), as the distance around a pillar. The circumference is \(2\pi r\), so each poster is twice that wide.
      - text: '\(72\pi\)'
        mistake: |-
          This applies \(\pi r^2h\) to each pillar, which gives their total volume. A poster’s width matches the circumference of the base, not the area of the base.
      - text: '\(96\pi\)'
        correct: true
    check: 'answer == 4*2*pi*(3/2)*8'
    rationale: |-
      Imagine peeling the covering off one pillar and laying it flat. It forms a rectangle whose height is the pillar’s height and whose width is the pillar’s circumference, \(\pi d = 3\pi\) feet.
      \[(3\pi)(8) = 24\pi\]
      The circular ends are not covered, so nothing is added for them. Multiply by the number of pillars.
      \[4(24\pi) = 96\pi\]

  - id: vol-040
    difficulty: easy
    topic: coordinate-polygon-area
    figure:
      kind: plane
      description: A triangle has vertices A at (2, 2), B at (10, 2) and C at (10, 7).
      x: {min: -1, max: 12, step: 1}
      y: {min: -1, max: 9, step: 1}
      points: [{at: [2, 2], label: A, position: sw}, {at: [10, 2], label: B, position: se}, {at: [10, 7], label: C, position: ne}]
      segments: [{from: [2, 2], to: [10, 2]}, {from: [10, 2], to: [10, 7]}, {from: [10, 7], to: [2, 2]}]
    stem: |-
      Right triangle \(ABC\) is shown in the \(xy\)-plane. What is its area, in square units?
    choices:
      - text: '13'
        mistake: |-
          This adds the lengths of the legs, 8 and 5. For the area, multiply the two legs and then take half of the product.
      - text: '20'
        correct: true
      - text: '35'
        mistake: |-
          This uses the coordinates of \(C\), 10 and 7, as the base and height. The legs don’t start at the axes, so they are shorter than that.
      - text: '40'
        mistake: |-
          The product \(8(5)\) is the area of a rectangle with these side lengths. The triangle is that rectangle cut in half along a diagonal.
    check: 'answer == (10 - 2)*(7 - 2)/2'
    rationale: |-
      The two legs of a right triangle serve as its base and height, and here both lie along grid lines, so you can count their lengths. Side \(AB\) runs from \(x = 2\) to \(x = 10\), which is 8 units. Side \(BC\) runs from \(y = 2\) to \(y = 7\), which is 5 units.
      \[\frac{1}{2}(8)(5) = 20\]

  - id: vol-041
    difficulty: medium
    topic: coordinate-polygon-area
    figure:
      kind: plane
      description: A quadrilateral has vertices P at (1, -3), Q at (3, 4), R at (7, 4) and S at (11, -3).
      x: {min: -1, max: 12, step: 1}
      y: {min: -5, max: 6, step: 1}
      points: [{at: [1, -3], label: P, position: sw}, {at: [3, 4], label: Q, position: nw}, {at: [7, 4], label: R, position: ne}, {at: [11, -3], label: S, position: se}]
      segments: [{from: [1, -3], to: [3, 4]}, {from: [3, 4], to: [7, 4]}, {from: [7, 4], to: [11, -3]}, {from: [11, -3], to: [1, -3]}]
    stem: |-
      Each vertex of quadrilateral \(PQRS\) in the \(xy\)-plane shown has integer coordinates. How many square units does the quadrilateral enclose?
    answers: ['49']
    check: 'answer == ((11 - 1) + (7 - 3))/2*(4 - (-3))'
    rationale: |-
      Split the figure into familiar shapes by drawing vertical segments down from \(Q\) and \(R\). Each piece is 7 units tall, from \(y = -3\) to \(y = 4\). The middle piece is a rectangle 4 units wide, and the right triangles on the left and right have bases of 2 and 4.
      \[4(7) + \frac{1}{2}(2)(7) + \frac{1}{2}(4)(7)\]
      \[= 28 + 7 + 14 = 49\]

  - id: vol-042
    difficulty: hard
    topic: coordinate-polygon-area
    figure:
      kind: plane
      description: A segment joins point A at (-4, 5) to point B at (2, 8).
      x: {min: -6, max: 4, step: 1}
      y: {min: -1, max: 10, step: 1}
      points: [{at: [-4, 5], label: A, position: nw}, {at: [2, 8], label: B, position: ne}]
      segments: [{from: [-4, 5], to: [2, 8]}]
    stem: |-
      In the \(xy\)-plane shown, \(\overline{AB}\) is one side of rectangle \(ABCD\). Vertices \(C\) and \(D\) are not shown. If vertex \(C\) lies on the \(x\)-axis, what is the area, in square units, of the rectangle?
    choices:
      - text: '30'
        mistake: |-
          This is half the product of the two side lengths, which is the area of triangle \(ABC\). The rectangle consists of two such triangles.
      - text: '37.5'
        mistake: |-
          This draws the perpendicular side from \(A\) to the \(x\)-axis, which puts \(D\) on the axis. In rectangle \(ABCD\), vertex \(C\) is next to \(B\).
      - text: '45'
        mistake: |-
          This squares the length of the side shown, as though the rectangle were a square. The adjacent side must reach the \(x\)-axis, which makes it longer.
      - text: '60'
        correct: true
    check: 'm = (8 - 5)/(2 - (-4)); c = 2 + 8*m; answer == distance([-4, 5], [2, 8])*distance([2, 8], [c, 0])'
    rationale: |-
      From \(A(-4, 5)\) to \(B(2, 8)\), the slope is \(\frac{1}{2}\). Adjacent sides of a rectangle are perpendicular, so \(\overline{BC}\) has slope \(-2\). To fall 8 units from \(B\) to the \(x\)-axis, it must move 4 units right, which puts \(C\) at \((6, 0)\). Find both side lengths with the Pythagorean theorem.
      \[AB = \sqrt{6^2 + 3^2} = \sqrt{45}\]
      \[BC = \sqrt{4^2 + 8^2} = \sqrt{80}\]
      The area of the rectangle is their product.
      \[\sqrt{45} \cdot \sqrt{80} = \sqrt{3{,}600} = 60\]

  - id: vol-043
    difficulty: medium
    topic: similar-polygon-area
    stem: |-
      Two similar triangles have perimeters of 24 feet and 72 feet. Their areas differ by 144 square feet. What is the area, in square feet, of the smaller triangle?
    choices:
      - text: '16'
        mistake: |-
          This divides 144 by 9, as though 144 were the larger area. It is the difference between the areas, which is 8 times the smaller one.
      - text: '18'
        correct: true
      - text: '72'
        mistake: |-
          This solves \(3A - A = 144\), applying the ratio of the perimeters directly to the areas. Areas grow by the square of that ratio.
      - text: '162'
        mistake: |-
          This is the area of the larger triangle, \(9(18)\). The question asks about the smaller triangle, whose area is 144 square feet less.
    check: '(answer + 144)/answer == (72/24)^2'
    rationale: |-
      A perimeter is a length, so the scale factor between the triangles is \(\frac{72}{24} = 3\). Areas are multiplied by the square of the scale factor. If the smaller triangle has area \(A\), the larger has area \(9A\). Set their difference equal to 144.
      \[9A - A = 144\]
      \[A = 18\]
      The smaller triangle has an area of 18 square feet.

  - id: vol-044
    difficulty: hard
    topic: similar-polygon-area
    stem: |-
      In triangle \(ABC\), point \(D\) lies on \(\overline{AB}\) and point \(E\) lies on \(\overline{AC}\) such that \(\overline{DE}\) is parallel to \(\overline{BC}\) and \(DE = 14\). Triangle \(ADE\) has a perimeter of 42. Quadrilateral \(DBCE\) has a perimeter of 49 and an area of 105. What is the area of triangle \(ADE\)?
    choices:
      - text: '84'
        correct: true
      - text: '90'
        mistake: |-
          This multiplies 105 by \(\frac{42}{49}\), comparing the small triangle directly with the quadrilateral. Those two figures are not similar; the two triangles are.
      - text: '189'
        mistake: |-
          This is the area of triangle \(ABC\), which includes the quadrilateral. Subtract the quadrilateral’s area, 105, to leave the smaller triangle.
      - text: '210'
        mistake: |-
          This solves \(1.5x - x = 105\), using the ratio of the perimeters as the ratio of the areas. The scale factor must be squared first.
    check: '(answer + 105)/answer == ((42 + 49 - 2*14)/42)^2'
    rationale: |-
      The parallel sides make triangles \(ADE\) and \(ABC\) similar, so look for the perimeter of \(ABC\). Adding the two given perimeters covers its whole boundary but also counts \(\overline{DE}\) twice.
      \[42 + 49 - 2(14) = 63\]
      The scale factor is \(\frac{63}{42} = 1.5\), so the larger triangle has \(1.5^2 = 2.25\) times the area \(x\) of the smaller one. The quadrilateral is the difference between the two triangles.
      \[2.25x - x = 105\]
      \[x = 84\]

  - id: vol-045
    difficulty: hard
    topic: similar-polygon-area
    stem: |-
      Hexagons F and G are similar. The perimeter of hexagon G is \(p\%\) greater than the perimeter of hexagon F, where \(p > 0\). The area of hexagon G is 60 square units greater than the area of hexagon F. Which expression represents the area, in square units, of hexagon F?
    choices:
      - text: '\(\frac{6{,}000}{p}\)'
        value: '6000/p'
        mistake: |-
          This treats 60 as \(p\%\) of the smaller area. The lengths increase by \(p\%\), but the area increases by a greater percent because two dimensions grow.
      - text: '\(\frac{600{,}000}{p^2}\)'
        value: '600000/p^2'
        mistake: |-
          This squares only the increase, \(\frac{p}{100}\). The whole scale factor, \(1 + \frac{p}{100}\), must be squared, and expanding that square produces a middle term.
      - text: '\(\frac{600{,}000}{p^2 + 200p}\)'
        value: '600000/(p^2 + 200*p)'
        correct: true
      - text: '\(\frac{600{,}000}{(p + 100)^2}\)'
        value: '600000/(p + 100)^2'
        mistake: |-
          This divides 60 by the square of the scale factor, as though 60 were the area of hexagon G. It is the difference between the two areas.
    check: 'answer == 60/((1 + p/100)^2 - 1)'
    rationale: |-
      The scale factor from F to G is \(1 + \frac{p}{100}\), and area is multiplied by its square. If hexagon F has area \(A\), write the difference between the two areas.
      \[A\left(1 + \frac{p}{100}\right)^2 - A = 60\]
      Multiply both sides by 10,000 to clear the fraction. When you expand \((100 + p)^2 - 10{,}000\), the constant terms cancel.
      \[A(p^2 + 200p) = 600{,}000\]
      Dividing by \(p^2 + 200p\) gives the area. As a test, \(p = 100\) doubles the lengths and gives \(A = 20\), and \(4(20) - 20 = 60\).
