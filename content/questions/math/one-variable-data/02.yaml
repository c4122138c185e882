subskill: One-variable data
questions:
  - id: ovd-026
    difficulty: medium
    topic: outlier-effect
    context: true
    figure:
      kind: dotPlot
      xLabel: Wingspan (centimeters)
      values: [5, 6, 7, 8, 9, 10, 11, 12]
      series: [{counts: [3, 4, 4, 3, 0, 0, 0, 1]}]
    stem: |-
      The dot plot shows the wingspans, to the nearest centimeter, of 15 dragonflies. The wingspan of 12 centimeters was recorded in error and is removed from the data set. Which of the following describes the effect on the median and the range, in centimeters?
    choices:
      - text: 'The median decreases by 0.5, and the range decreases by 1.'
        mistake: |-
          The median is right, but this takes 11 as the new maximum. There are no dots at 9, 10, or 11, so the greatest remaining wingspan is 8.
      - text: 'The median decreases by 0.5, and the range decreases by 4.'
        correct: true
      - text: 'The median does not change, and the range decreases by 3.'
        mistake: |-
          The new range is 3, but that is not the amount of the decrease from 7. The median also moves, because the middle now falls between a 6 and a 7.
      - text: 'The median does not change, and the range decreases by 4.'
        mistake: |-
          Removing an outlier often leaves the median alone, but you have to count. With 14 values, the middle two are 6 and 7, so the median drops to 6.5.
    rationale: |-
      With 15 values, the median is the 8th in order. Seven dots lie at 5 or 6, so the 8th value is 7. After the removal there are 14 values, and the median is the mean of the 7th and 8th.
      \[\frac{6 + 7}{2} = 6.5\]
      The median decreases by 0.5. The maximum falls from 12 to 8 while the minimum stays at 5, so the range goes from 7 to 3, a decrease of 4.

  - id: ovd-027
    difficulty: medium
    topic: outlier-effect
    context: true
    figure:
      kind: dotPlot
      xLabel: Number of leg lifts
      values: [8, 9, 10, 11, 12]
      series: [{counts: [1, 4, 2, 2, 2]}]
    stem: |-
      A physical therapist recorded the number of leg lifts completed by each of 11 patients, as shown in the dot plot. When the result for a 12th patient is included, the mean number of leg lifts increases by 2. How many leg lifts did the 12th patient complete?
    choices:
      - text: '12'
        mistake: |-
          This is the new mean. A single result has to be far above the old mean to raise the mean of all 12 results by 2.
      - text: '24'
        mistake: |-
          Multiplying 12 patients by 2 gives how far the new result is above the old mean. The old mean of 10 still has to be added.
      - text: '32'
        mistake: |-
          This adds \(11(2)\) to the old mean of 10. The new mean is shared by 12 patients, so the new result must supply an extra \(12(2)\).
      - text: '34'
        correct: true
    check: 'data = [8, 9, 9, 9, 9, 10, 10, 11, 11, 12, 12]; mean(concat(data, [answer])) == mean(data) + 2'
    rationale: |-
      Work with totals. Multiply each value by its number of dots and add to get the total for the original 11 patients.
      \[8 + 36 + 20 + 22 + 24 = 110\]
      The original mean is \(\frac{110}{11} = 10\), so the new mean is 12. For 12 patients, that requires a total of \(12(12) = 144\). The new patient accounts for the difference between the totals.
      \[144 - 110 = 34\]

  - id: ovd-028
    difficulty: hard
    topic: unknown-frequency-statistic
    figure:
      kind: table
      columns: ['Value', 'Frequency']
      rows: [[10, 9], [20, '\(a\)'], [30, 5], [40, '\(b\)'], [50, 6]]
    stem: |-
      The frequency table summarizes a data set, where \(a\) and \(b\) are positive integers. The median of the data set is 25, and the mean is 28. What is the value of \(a\)?
    answers: ['11']
    check: 'b = 9 + answer - 5 - 6; b > 0 and (10*9 + 20*answer + 30*5 + 40*b + 50*6)/(9 + answer + 5 + b + 6) == 28'
    rationale: |-
      No value equals 25, so the median must fall between a 20 and a 30. That means exactly half of the values are 20 or less and half are 30 or more.
      \[9 + a = 5 + b + 6\]
      \[b = a - 2\]
      The number of values is then \(2a + 18\). Write their sum in terms of \(a\) too; the known rows contribute 540.
      \[540 + 20a + 40(a - 2)\]
      \[= 60a + 460\]
      The sum equals the mean times the number of values.
      \[60a + 460 = 28(2a + 18)\]
      \[4a = 44\]
      \[a = 11\]

  - id: ovd-029
    difficulty: hard
    topic: unknown-frequency-statistic
    context: true
    figure:
      kind: table
      columns: ['Score', 'Number of teams']
      rows: [[6, 5], [7, '\(k\)'], [8, 6], [9, 8], [10, 9]]
    stem: |-
      The table summarizes the scores of all the teams in one round of a trivia night, where \(k\) is a positive integer. If the median score was 8, how many different values of \(k\) are possible?
    choices:
      - text: '11'
        correct: true
      - text: '12'
        mistake: |-
          This includes one of the boundary cases. When \(k = 6\) the median is 8.5, and when \(k = 18\) it is 7.5, so neither value counts.
      - text: '13'
        mistake: |-
          This counts every integer from 6 through 18. At both ends, only one of the two middle scores is an 8, so the median is not 8.
      - text: '17'
        mistake: |-
          This is the greatest possible value of \(k\), but not every smaller value works. When \(k\) is 6 or less, the median is greater than 8.
    check: 'countMatch(k) = median(concat(6*ones(5), 7*ones(k), 8*ones(6), 9*ones(8), 10*ones(9))) == 8 ? 1 : 0; answer == sum(map(1:60, countMatch))'
    rationale: |-
      There are \(5 + k\) scores below 8, six scores equal to 8, and 17 scores above 8. The median is 8 only if fewer than half of the scores lie on each side of 8. With exactly half on one side, it would be 7.5 or 8.5.
      The scores below 8 must be outnumbered by all the others.
      \[5 + k < 6 + 17\]
      \[k < 18\]
      The same goes for the scores above 8.
      \[17 < 5 + k + 6\]
      \[k > 6\]
      The integers from 7 through 17 work, and there are 11 of them.

  - id: ovd-030
    difficulty: hard
    topic: unknown-frequency-statistic
    context: true
    figure:
      kind: table
      columns: ['Rainfall (mm)', 'Number of gauges']
      rows: [[2, '\(k\)'], [5, 6], [8, 5], [20, 4]]
    stem: |-
      Each gauge in a network recorded the rainfall, in millimeters, from one storm. The table summarizes the readings. The mean of the readings is exactly 2 millimeters greater than the median of the readings. What is the greatest possible value of \(k\)?
    answers: ['45']
    check: 'getReadings(k) = concat(2*ones(k), 5*ones(6), 8*ones(5), 20*ones(4)); getMatch(k) = mean(getReadings(k)) == median(getReadings(k)) + 2 ? k : 0; answer == max(map(1:120, getMatch))'
    rationale: |-
      The median depends on \(k\), so start with the case in which \(k\) is large. The other rows hold 15 readings, so whenever \(k > 15\), more than half of the readings are 2 and the median is 2. The mean must then be 4.
      Those other 15 readings total \(30 + 40 + 80 = 150\) millimeters.
      \[\frac{2k + 150}{k + 15} = 4\]
      \[2k + 150 = 4k + 60\]
      \[k = 45\]
      This value is greater than 15, so it fits the case, and every other case has a smaller \(k\). For instance, \(k = 9\) gives a median of 5 and a mean of 7, but it isn’t the greatest solution.

  - id: ovd-031
    difficulty: easy
    topic: histogram-median-interval
    context: true
    figure:
      kind: histogram
      xLabel: Reaction time (milliseconds)
      y: {label: Number of students, min: 0, max: 10, step: 1}
      binEdges: [200, 220, 240, 260, 280]
      series: [{counts: [2, 4, 6, 9]}]
    stem: |-
      The histogram summarizes the results of a reaction time test taken by 21 students. Which interval contains the median reaction time, in milliseconds?
    choices:
      - text: 'At least 200 but less than 220'
        mistake: |-
          This interval holds only the 2 shortest times, so it contains the minimum. The median has 10 times below it in the ordered list.
      - text: 'At least 220 but less than 240'
        mistake: |-
          This bar is near the middle of the axis, but only 6 times have been counted by the end of it. The median is the 11th time.
      - text: 'At least 240 but less than 260'
        correct: true
      - text: 'At least 260 but less than 280'
        mistake: |-
          The tallest bar shows the most common interval, which need not contain the median. This one holds the 13th through 21st times, all past the middle.
    rationale: |-
      The median of 21 ordered values is the 11th, with 10 values on each side. Add the heights of the bars from the left until you reach it.
      \[2 + 4 = 6\]
      \[6 + 6 = 12\]
      The third bar holds the 7th through 12th times, including the 11th. So the median is at least 240 but less than 260 milliseconds.

  - id: ovd-032
    difficulty: medium
    topic: histogram-median-interval
    context: true
    figure:
      kind: histogram
      xLabel: Length (minutes)
      y: {label: Number of episodes, min: 0, max: 8, step: 1}
      binEdges: [0, 10, 20, 30, 40, 50]
      series: [{counts: [7, 6, 4, 5, 3]}]
    stem: |-
      The lengths of the first 25 episodes of a podcast are summarized in the histogram. Each bar includes its left endpoint but not its right endpoint. The podcast then releases 10 more episodes, each longer than 50 minutes. Which of the following could be the median length, in minutes, of all 35 episodes?
    choices:
      - text: '18'
        mistake: |-
          This could be the median of the first 25 episodes, whose 13th length is in the second bar. Ten long episodes move the middle to the 18th position.
      - text: '25'
        mistake: |-
          This is the center of the horizontal axis. Only 17 episodes are shorter than 30 minutes, so the 18th length lies just beyond this bar.
      - text: '34'
        correct: true
      - text: '43'
        mistake: |-
          This moves the median up 10 positions, from the 13th length to the 23rd. Adding 10 values at one end shifts the middle by only 5 positions.
    check: 'cumulative = cumsum([7, 6, 4, 5, 3]); position = (25 + 10 + 1)/2; index = floor(answer/10) + 1; cumulative[index - 1] < position and position <= cumulative[index]'
    rationale: |-
      With 35 episodes, the median is the 18th length in order. The new episodes are the longest, so they go at the end of the list, and you can still count from the left of the histogram.
      \[7 + 6 + 4 = 17\]
      The first three bars stop one short, so the 18th length is in the fourth bar: at least 30 but less than 40 minutes. Of the given lengths, only 34 minutes is in that interval.

  - id: ovd-033
    difficulty: medium
    topic: transformed-data-statistics
    stem: |-
      Data set P has a minimum of 44 and a median of 51. Data set Q is created by subtracting 9 from each value in data set P. The median of data set Q is 3 times the range of data set Q. What is the maximum of data set Q?
    choices:
      - text: '49'
        correct: true
      - text: '52'
        mistake: |-
          This uses 51 as the median of Q, giving a range of 17. Subtracting 9 from every value lowers the median to 42, so the range is 14.
      - text: '56'
        mistake: |-
          This adds the range, 14, to the median of Q. The range is measured from the minimum to the maximum, so add it to the minimum, 35.
      - text: '58'
        mistake: |-
          This adds the range to 44, which gives the maximum of P. Every value in Q, including its maximum, is 9 less than the matching value in P.
    check: '51 - 9 == 3*(answer - (44 - 9))'
    rationale: |-
      Subtracting 9 from every value slides the whole data set down without changing its order. So Q has a minimum of \(44 - 9 = 35\) and a median of \(51 - 9 = 42\). That median is 3 times the range, so divide to find the range.
      \[\frac{42}{3} = 14\]
      The maximum is the minimum plus the range.
      \[35 + 14 = 49\]

  - id: ovd-034
    difficulty: hard
    topic: transformed-data-statistics
    stem: |-
      Data set R consists of 15 different integers. Data set S is created by adding 10 to each of the 7 least values in data set R and leaving the other 8 values unchanged. Which of the following statements must be true?
      I. The mean of S is greater than the mean of R.
      II. The median of S is greater than the median of R.
      III. The range of S is less than the range of R.
    choices:
      - text: 'I only'
        mistake: |-
          It may seem that the raised values could overshoot and widen the range. They end up at most 9 above any unchanged value, and the original range is at least 14.
      - text: 'I and II only'
        mistake: |-
          The median rises only if a raised value passes it, which need not happen. The range, however, has to shrink: no two values in S are as far apart as the extremes of R.
      - text: 'I and III only'
        correct: true
      - text: 'I, II, and III'
        mistake: |-
          Testing only consecutive integers makes all three look true. If the 7 least values are more than 10 below the median, they stay below it and the median doesn’t move.
    rationale: |-
      Statement I must be true: the sum rises by 70, and the number of values stays the same.
      Statement II can fail. If R is 1 through 7 and 50 through 57, the raised values are still the 7 least, and the median stays 50.
      For statement III, note that 15 different integers have a range of at least 14. Two raised values, or two unchanged values, keep their gap, which was less than the range of R. A raised value and an unchanged value either get closer or cross and end up at most 9 apart. Every gap in S is therefore less than the range of R, so statement III must be true.

  - id: ovd-035
    difficulty: hard
    topic: transformed-data-statistics
    stem: |-
      \[3, 5, 8, 12, 14, 17, 21, 26, 38\]
      A new data set of nine values is created from the given data set by adding the positive constant \(k\) to each of the three least values and leaving the other values unchanged. The median of the new data set is 20. What is the mean of the new data set?
    choices:
      - text: '18'
        mistake: |-
          This takes \(k = 6\) because the median rose from 14 to 20. Only three values move, and adding 6 to them would leave the median at 14.
      - text: '20'
        mistake: |-
          This sets \(8 + k = 20\), so \(k = 12\). Then five values (12, 14, 15, 17, and 17) are less than 20, and the median is 17.
      - text: '21'
        correct: true
      - text: '22'
        mistake: |-
          This raises the original mean, 16, by 6 to match the rise in the median. The two measures are guaranteed to move equally only when every value shifts equally.
    check: 'k = (9*answer - sum([3, 5, 8, 12, 14, 17, 21, 26, 38]))/3; median([3 + k, 5 + k, 8 + k, 12, 14, 17, 21, 26, 38]) == 20'
    rationale: |-
      The median of nine values is the 5th in order. None of the unchanged values is 20, so one of the raised values must be, with exactly four values below it.
      Three unchanged values (12, 14, and 17) are below 20, so exactly one raised value is too. That makes the middle raised value the median.
      \[5 + k = 20\]
      \[k = 15\]
      The original sum is 144, and three values each increase by 15.
      \[\frac{144 + 3(15)}{9} = 21\]
