- title: Circle
  formulas: |-
    \(A = \pi r^2\)
    \(C = 2\pi r\)
  figure: {kind: geometry, description: A circle with radius r., toScale: true, points: {_O: [0, 0], _R: [4, 0]}, dots: [_O], circles: [{center: _O, radius: 4}], paths: [[_O, _R]], sides: [{between: [_O, _R], text: r, position: n}]}
- title: Rectangle
  formulas: |-
    \(A = lw\)
  figure: {kind: geometry, description: A rectangle with length l and width w., toScale: true, points: {_A: [0, 0], _B: [8, 0], _C: [8, 4.5], _D: [0, 4.5]}, paths: [[_A, _B, _C, _D, _A]], sides: [{between: [_A, _B], text: l}, {between: [_B, _C], text: w}]}
- title: Triangle
  formulas: |-
    \(A = \frac{1}{2}bh\)
  figure: {kind: geometry, description: A triangle with base b and height h., toScale: true, points: {_A: [0, 0], _B: [9, 0], _C: [3, 6], _H: [3, 0]}, paths: [[_A, _B, _C, _A]], dashedPaths: [[_C, _H]], sides: [{between: [_A, _B], text: b}, {between: [_C, _H], text: h, position: e}], angles: [{at: [_C, _H, _A], right: true}]}
- title: Right triangle
  formulas: |-
    \(c^2 = a^2 + b^2\)
  figure: {kind: geometry, description: A right triangle with legs a and b and hypotenuse c., toScale: true, points: {_A: [0, 0], _B: [8, 0], _C: [0, 5.5]}, paths: [[_A, _B, _C, _A]], sides: [{between: [_A, _B], text: a}, {between: [_A, _C], text: b}, {between: [_B, _C], text: c}], angles: [{at: [_C, _A, _B], right: true}]}
- title: 30°-60°-90°
  formulas: |-
    \(x,\ x\sqrt{3},\ 2x\)
  figure: {kind: geometry, description: 'A right triangle with side x opposite the 30 degree angle, side x times root 3 opposite the 60 degree angle, and hypotenuse 2x.', toScale: true, points: {_A: [0, 0], _B: [8.66, 0], _C: [8.66, 5]}, paths: [[_A, _B, _C, _A]], sides: [{between: [_A, _B], text: x√3}, {between: [_B, _C], text: x}, {between: [_A, _C], text: 2x}], angles: [{at: [_A, _B, _C], right: true}, {at: [_B, _A, _C], text: 30°}]}
- title: 45°-45°-90°
  formulas: |-
    \(s,\ s,\ s\sqrt{2}\)
  figure: {kind: geometry, description: A right triangle with two 45 degree angles has legs s and hypotenuse s times root 2., toScale: true, points: {_A: [0, 0], _B: [6, 0], _C: [0, 6]}, paths: [[_A, _B, _C, _A]], sides: [{between: [_A, _B], text: s}, {between: [_A, _C], text: s}, {between: [_B, _C], text: s√2}], angles: [{at: [_C, _A, _B], right: true}, {at: [_A, _B, _C], text: 45°}]}
- title: Box
  formulas: |-
    \(V = lwh\)
  figure: {kind: geometry, description: 'A rectangular box with length l, width w and height h.', toScale: true, points: {_A: [0, 0], _B: [7, 0], _C: [7, 3.5], _D: [0, 3.5], _E: [2.2, 5.3], _F: [9.2, 5.3], _G: [9.2, 1.8]}, paths: [[_A, _B, _C, _D, _A], [_D, _E, _F, _G, _B], [_C, _F]], sides: [{between: [_A, _B], text: l}, {between: [_B, _G], text: w}, {between: [_G, _F], text: h}]}
- title: Cylinder
  formulas: |-
    \(V = \pi r^2 h\)
  figure: {kind: geometry, description: A cylinder with radius r and height h., toScale: true, points: {_O: [0, 0], _T: [0, 5], _A: [-4, 0], _B: [4, 0], _C: [4, 5], _D: [-4, 5]}, dots: [_T], paths: [[_A, _D], [_B, _C], [_T, _C]], circles: [{center: _T, radius: 4, radiusY: 1.9}, {center: _O, radius: 4, radiusY: 1.9, degrees: [180, 360]}], sides: [{between: [_T, _C], text: r, position: n}, {between: [_B, _C], text: h}]}
- title: Sphere
  formulas: |-
    \(V = \frac{4}{3}\pi r^3\)
  figure: {kind: geometry, description: A sphere with radius r., toScale: true, points: {_O: [0, 0], _R: [2.83, 2.83]}, dots: [_O], paths: [[_O, _R]], circles: [{center: _O, radius: 4}, {center: _O, radius: 4, radiusY: 1.2, degrees: [180, 360]}], sides: [{between: [_O, _R], text: r, position: nw}]}
- title: Cone
  formulas: |-
    \(V = \frac{1}{3}\pi r^2 h\)
  figure: {kind: geometry, description: A cone with radius r and height h., toScale: true, points: {_O: [0, 0], _T: [0, 7], _A: [-4.5, 0], _B: [4.5, 0]}, paths: [[_A, _T, _B]], dashedPaths: [[_T, _O, _B]], circles: [{center: _O, radius: 4.5, radiusY: 1.8, degrees: [180, 360]}], sides: [{between: [_O, _B], text: r, position: n}, {between: [_O, _T], text: h, position: w}]}
- title: Pyramid
  formulas: |-
    \(V = \frac{1}{3}lwh\)
  figure: {kind: geometry, description: 'A pyramid with base length l, base width w and height h.', toScale: true, points: {_A: [0, 0], _B: [7, 0], _C: [9.4, 2], _T: [4.4, 7.5], _O: [4.4, 1]}, paths: [[_A, _B, _C, _T, _A], [_T, _B]], dashedPaths: [[_T, _O]], dots: [_O], sides: [{between: [_A, _B], text: l}, {between: [_B, _C], text: w}, {between: [_O, _T], text: h, position: w}]}
- title: Angles
  formulas: |-
    A full circle is \(360°\), or \(2\pi\) radians.
    A triangle’s three angles add up to \(180°\).
