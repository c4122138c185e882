subskill: Nonlinear functions
questions:
  - id: nlf-151
    difficulty: hard
    topic: linear-exponential-comparison
    context: true
    stem: |-
      A linear model and an exponential model each estimate the number of nests in a puffin colony \(t\) years after a survey began. The two models give the same estimate at \(t = 0\). They also give the same estimate at \(t = 6\), and it is 44% greater than the estimate at \(t = 0\). At \(t = 3\), the two estimates differ by 30 nests. How many nests does the exponential model estimate at \(t = 9\)?
    choices:
      - text: '1,800'
        mistake: |-
          This is \(1{,}500(1.2)\), the exponential estimate at \(t = 3\). The factor 1.2 covers only 3 years, so 9 years require it three times.
      - text: '2,160'
        mistake: |-
          This is \(1{,}500(1.44)\), the estimate that both models give at \(t = 6\). The exponential model grows by another 20% in the next 3 years.
      - text: '2,490'
        mistake: |-
          This adds 22% of the starting 1,500 nests for each 3-year period. Adding equal amounts gives the linear model’s estimate, not the exponential model’s.
      - text: '2,592'
        correct: true
    rationale: |-
      Let \(a\) be the estimate at \(t = 0\), so both models give \(1.44a\) at \(t = 6\). Halfway there, the linear model has made half of its increase and gives \(1.22a\). The exponential model multiplies by the same factor in each half, \(\sqrt{1.44} = 1.2\), and gives \(1.2a\). Use their difference to find \(a\).
      \[1.22a - 1.2a = 30\]
      \[a = 1{,}500\]
      Nine years is three periods of 3 years, so apply the factor three times.
      \[1{,}500(1.2)^3 = 2{,}592\]
    check: 'a = answer/1.44^(9/6); abs(a*(1 + 0.44*3/6) - a*1.44^(3/6) - 30) < 1e-6'

  - id: nlf-152
    difficulty: hard
    topic: linear-exponential-comparison
    context: true
    stem: |-
      The decreasing linear function \(f\) and the exponential function \(g\) each model the value, in dollars, of an embroidery machine \(t\) years after it was purchased. The models agree at \(t = 2\) and at \(t = 6\). According to \(f\), the machine’s value reaches $0 exactly 12 years after it was purchased. According to \(g\), its value is $1,620 exactly 14 years after it was purchased. According to \(f\), what was the machine’s value, in dollars, when it was purchased?
    answers: ['9000']
    rationale: |-
      Suppose that the linear model loses \(m\) dollars a year. It reaches 0 at \(t = 12\), so \(f(t) = m(12 - t)\). Then \(f(2) = 10m\) and \(f(6) = 6m\). The exponential model shares these values, so their ratio is its factor for every 4 years.
      \[\frac{6m}{10m} = 0.6\]
      From \(t = 6\) to \(t = 14\) is two more 4-year periods, so apply the factor twice.
      \[6m(0.6)^2 = 1{,}620\]
      \[m = 750\]
      The value at purchase is the linear model’s value at \(t = 0\).
      \[f(0) = 750(12) = 9{,}000\]
    check: 'first = answer*(1 - 2/12); second = answer*(1 - 6/12); abs(first*(second/first)^((14 - 2)/(6 - 2)) - 1620) < 1e-6'

  - id: nlf-153
    difficulty: medium
    topic: power-model-scaling
    context: true
    stem: |-
      \[P(v) = kv^3\]
      The given function models the power, in watts, produced by a small wind turbine on a sailboat when the wind speed is \(v\) meters per second, where \(k\) is a positive constant. At a certain wind speed, the turbine produces 40 watts. According to the model, how many watts does it produce when the wind speed is 1.5 times as great?
    choices:
      - text: '60'
        mistake: |-
          This multiplies the power by 1.5, as if power were proportional to wind speed. The speed is cubed, so its factor is cubed as well.
      - text: '90'
        mistake: |-
          This multiplies 40 by \(1.5^2\), which would be right for a model with the speed squared. The exponent in this model is 3.
      - text: '135'
        correct: true
      - text: '180'
        mistake: |-
          This multiplies 40 by \(1.5 \cdot 3\). The exponent means three factors of 1.5 multiplied together, which gives 3.375 rather than 4.5.
    rationale: |-
      You do not need the value of \(k\) or the wind speed. Replace \(v\) with \(1.5v\), and remember that the exponent applies to both factors.
      \[k(1.5v)^3 = 3.375kv^3\]
      The original power, \(kv^3\), is 40 watts, so the new power is 3.375 times that amount.
      \[3.375(40) = 135\]
      The turbine produces 135 watts at the greater wind speed.
    check: 'v = 4; k = 40/v^3; answer == k*(1.5*v)^3'

  - id: nlf-154
    difficulty: hard
    topic: power-model-scaling
    context: true
    stem: |-
      \[I(d) = kd^{-2}\]
      The given function models the intensity of the light that reaches a sensor \(d\) meters from a stage lamp, where \(k\) is a positive constant. When the sensor is moved from its first position to a second position 3 meters farther from the lamp, the intensity decreases by 36%. At a third position, the intensity is 75% less than at the first position. How many meters farther from the lamp is the third position than the second position?
    choices:
      - text: '3.25'
        mistake: |-
          This assumes a steady loss of 12 percentage points per meter, so that the remaining 39 points take 3.25 meters. The model is not linear.
      - text: '9'
        correct: true
      - text: '12'
        mistake: |-
          This is how much farther the third position is than the first, \(24 - 12\). The second position is already 15 meters from the lamp.
      - text: '33'
        mistake: |-
          This multiplies the first distance by 4 to get one-fourth of the intensity, giving \(48 - 15\). Distance is squared in the model, so doubling it is enough.
    rationale: |-
      Multiplying the distance by \(r\) divides the intensity by \(r^2\). A 36% decrease leaves 0.64 of the intensity, which gives the factor for the first move.
      \[\frac{1}{r^2} = 0.64\]
      \[r = 1.25\]
      If \(d\) is the first distance, then \(1.25d = d + 3\), so \(d = 12\) and the second distance is 15 meters. A 75% decrease leaves one-fourth of the intensity, which happens at twice the first distance, 24 meters. Subtract to compare the last two positions.
      \[24 - 15 = 9\]
    check: 'd = 3/((1 - 0.36)^(-1/2) - 1); abs((d + 3 + answer)^(-2)/d^(-2) - (1 - 0.75)) < 1e-9'

  - id: nlf-155
    difficulty: hard
    topic: power-model-scaling
    context: true
    stem: |-
      \[C(v) = kv^n\]
      The given function models the cost, in dollars, of a steel rainwater tank that holds \(v\) liters, where \(k\) and \(n\) are positive constants. According to the model, whenever the capacity of a tank is multiplied by 8, its cost increases by 300%. Tank B costs 125% more than tank A, and the capacity of tank B is \(p\%\) greater than the capacity of tank A. What is the value of \(p\)?
    answers: ['237.5']
    rationale: |-
      Multiplying the capacity by \(r\) multiplies the cost by \(r^n\). An increase of 300% makes the cost 4 times as great, which determines the exponent.
      \[8^n = 4\]
      \[2^{3n} = 2^2\]
      So \(n = \frac{2}{3}\). Costing 125% more means costing 2.25 times as much. Raise both sides to the reciprocal power to find the capacity factor.
      \[r^{\frac{2}{3}} = 2.25\]
      \[r = 2.25^{\frac{3}{2}} = 3.375\]
      Tank B holds 337.5% as much as tank A, which is 237.5% more, so \(p = 237.5\).
    check: 'n = log(1 + 300/100)/log(8); abs((1 + answer/100)^n - (1 + 125/100)) < 1e-9'
