subskill: One-variable data
questions:
  - id: ovd-001
    difficulty: easy
    topic: list-mean-median
    stem: |-
      \[14,\ 3,\ 22,\ 9,\ 31,\ 5,\ 21\]
      What is the median of the seven data values shown?
    choices:
      - text: '9'
        mistake: |-
          This value sits in the middle of the list as it is written. The values must be put in order before you look for the middle one.
      - text: '14'
        correct: true
      - text: '15'
        mistake: |-
          Dividing the sum, 105, by 7 gives the mean. The median is found by ordering the values, with no adding or dividing needed here.
      - text: '28'
        mistake: |-
          This is the range, \(31 - 3\). It tells you how far apart the extremes are, not where the middle of the data lies.
    check: 'answer == median([14, 3, 22, 9, 31, 5, 21])'
    rationale: |-
      The median is the middle value once the data are in order, so start by rewriting the list from least to greatest.
      \[3,\ 5,\ 9,\ 14,\ 21,\ 22,\ 31\]
      With seven values, the middle one is the fourth, because it has three values below it and three above it. The fourth value is 14, so the median is 14.
      Calculator: the median function orders the values for you.

  - id: ovd-002
    difficulty: easy
    topic: list-mean-median
    stem: |-
      A data set consists of the values 12, 0, 17, 8, 17, and 30. What is the mean of this data set?
    answers: ['14']
    check: 'answer == mean([12, 0, 17, 8, 17, 30])'
    rationale: |-
      The mean is the sum of the values divided by the number of values. Add them first, including the repeated value both times.
      \[12 + 0 + 17 + 8 + 17 + 30 = 84\]
      The 0 adds nothing to the sum, but it is still a data value, so divide by 6 rather than by 5.
      \[\frac{84}{6} = 14\]

  - id: ovd-003
    difficulty: medium
    topic: list-mean-median
    stem: |-
      \[26,\ 11,\ x,\ 19,\ 8,\ 32\]
      The mean of the six numbers listed is 21. What is the median of the six numbers?
    choices:
      - text: '19'
        mistake: |-
          This is the median of only the five known numbers. The unknown number belongs to the list too, and including it moves the middle.
      - text: '20'
        mistake: |-
          This treats \(x\) as 21 and averages 19 and 21. The mean of the whole list is 21, but that doesn’t make the missing number 21.
      - text: '22.5'
        correct: true
      - text: '30'
        mistake: |-
          This is the value of \(x\). You still need to put it in order with the other five numbers and find the middle.
    check: 'x = 6*21 - sum([26, 11, 19, 8, 32]); answer == median([26, 11, x, 19, 8, 32])'
    rationale: |-
      You can’t order the list until you know \(x\). Six numbers with a mean of 21 add up to 126, and the five known numbers add up to 96.
      \[x = 126 - 96 = 30\]
      Now put all six numbers in order.
      \[8,\ 11,\ 19,\ 26,\ 30,\ 32\]
      With an even number of values, the median is halfway between the two middle ones.
      \[\frac{19 + 26}{2} = 22.5\]

  - id: ovd-004
    difficulty: hard
    topic: grouped-mean-bounds
    figure: {kind: histogram, xLabel: Value, y: {label: Frequency, min: 0, max: 7, step: 1}, binEdges: [10, 20, 30, 40, 50, 60], series: [{counts: [3, 5, 6, 4, 2]}]}
    stem: |-
      The histogram summarizes a data set of 20 integers. Each interval includes its left endpoint but not its right endpoint. If the median of the data set is 33, what is the greatest possible mean of the data set?
    choices:
      - text: '35.7'
        mistake: |-
          This sets all six values in the middle interval equal to 33. The three that come after the median pair can be as large as 39.
      - text: '36.6'
        correct: true
      - text: '36.9'
        mistake: |-
          This lowers the 10th and 11th values to 33 but leaves the 9th at 39. In an ordered list, the 9th value can’t exceed the 10th.
      - text: '37.5'
        mistake: |-
          This puts every value at the top of its interval. The median would then be 39, which breaks the condition that it is 33.
    check: 'v = [19, 19, 19, 29, 29, 29, 29, 29, 33, 33, 33, 39, 39, 39, 49, 49, 49, 49, 59, 59]; median(v) == 33 and answer == mean(v)'
    rationale: |-
      Make every value as large as the conditions allow. The greatest integers in the five intervals are 19, 29, 39, 49, and 59.
      The first two bars hold 8 values, so the middle bar holds the 9th through 14th. For a median of 33, the 10th and 11th values must add to 66, and the 9th can’t exceed the 10th. The best you can do is make all three 33. The other three values in that bar can be 39.
      Add the values in the first two bars, the middle bar, and the last two bars.
      \[3(19) + 5(29) = 202\]
      \[3(33) + 3(39) = 216\]
      \[4(49) + 2(59) = 314\]
      Then divide the total by 20.
      \[\frac{202 + 216 + 314}{20} = 36.6\]

  - id: ovd-005
    difficulty: hard
    topic: grouped-mean-bounds
    figure: {kind: histogram, title: Data Set P, xLabel: Value, y: {label: Frequency, min: 0, max: 7, step: 1}, binEdges: [20, 30, 40, 50, 60, 70], series: [{counts: [1, 1, 3, 6, 1]}]}
    stem: |-
      Data set P consists of the 12 integers summarized in the histogram, where the first bar represents integers that are at least 20 but less than 30, and so on. Data set Q is formed by removing the least value and the greatest value from data set P. The mean of data set Q is \(d\) greater than the mean of data set P. What is the greatest possible value of \(d\)?
    answers: ['7/3']
    check: 'f(s, t) = s/10 - (s + t)/12; lo = 30 + 3*40 + 6*50; hi = 39 + 3*49 + 6*59; answer == max(f(lo, 20 + 60), f(lo, 29 + 69), f(hi, 20 + 60), f(hi, 29 + 69))'
    rationale: |-
      The two data sets share ten values, so you can’t choose their means separately. Let \(S\) be the sum of the ten shared values and \(T\) the sum of the two removed values.
      \[d = \frac{S}{10} - \frac{S + T}{12}\]
      \[d = \frac{S}{60} - \frac{T}{12}\]
      This shows that \(d\) is greatest when \(S\) is as large as possible and \(T\) is as small as possible. Put each shared value at the top of its interval. The removed values are alone in the two outer bars, so put each at the bottom of its interval.
      \[S = 39 + 3(49) + 6(59) = 540\]
      \[T = 20 + 60 = 80\]
      \[d = \frac{540}{60} - \frac{80}{12} = \frac{7}{3}\]

  - id: ovd-006
    difficulty: hard
    topic: grouped-mean-bounds
    figure: {kind: histogram, xLabel: Value, y: {label: Frequency, min: 0, max: 10, step: 1}, binEdges: [10, 20, 30, 40, 50], series: [{counts: [4, 7, 9, 5]}]}
    stem: |-
      The distribution of 25 integers is shown. Each bar counts the integers that are greater than or equal to its left boundary and less than its right boundary. A new data set will consist of these 25 integers and \(n\) additional integers, each from 50 to 59, inclusive. What is the least value of \(n\) for which the mean of the new data set <u>must</u> be greater than 35?
    choices:
      - text: '6'
        mistake: |-
          This uses the midpoint of every interval. Midpoints only estimate the mean, and the actual values could be low enough to keep it below 35.
      - text: '10'
        mistake: |-
          This uses the lowest values for the original integers but 59 for each additional one. A guarantee has to hold even if every additional integer is 50.
      - text: '15'
        mistake: |-
          With 15 additional integers, the mean could be \(1{,}400 \div 40\), which is exactly 35. The question requires a mean greater than 35.
      - text: '16'
        correct: true
    check: 'f(n) = (4*10 + 7*20 + 9*30 + 5*40 + 50*n)/(25 + n); f(answer) > 35 and f(answer - 1) <= 35'
    rationale: |-
      To guarantee a mean greater than 35, even the smallest possible mean has to be greater than 35. So give every integer the lowest value allowed. The original 25 then have this sum.
      \[4(10) + 7(20) + 9(30) + 5(40)\]
      That is 650. Each additional integer adds at least 50 to the sum and 1 to the count.
      \[\frac{650 + 50n}{25 + n} > 35\]
      \[650 + 50n > 875 + 35n\]
      \[n > 15\]
      The inequality is strict, so the least whole number that works is 16.

  - id: ovd-007
    difficulty: easy
    topic: read-category-frequency
    context: true
    figure: {kind: bar, title: Litter Collected, xLabel: Type of item, y: {label: Number of items, min: 0, max: 55, step: 5}, categories: [Bags, Bottles, Cans, Caps, Straws], series: [{values: [35, 45, 20, 50, 10]}]}
    stem: |-
      The bar graph shows the number of items of each of five types that a volunteer collected during a beach cleanup. How many more bottles than cans did the volunteer collect?
    choices:
      - text: '25'
        correct: true
      - text: '30'
        mistake: |-
          This subtracts the 20 cans from the tallest bar, which shows 50 caps. Check the label under each bar: the number of bottles is 45.
      - text: '45'
        mistake: |-
          This is the number of bottles. To find how many more bottles than cans there were, you still need to subtract the 20 cans.
      - text: '65'
        mistake: |-
          This adds the bottles and the cans. The words “how many more” ask for the difference between the two bars, not their total.
    check: 'bottles = 45; cans = 20; cans + answer == bottles'
    rationale: |-
      Find each bar by its label, and follow its top across to the vertical axis. The bar for bottles reaches 45, and the bar for cans reaches 20. “How many more” asks for a difference, so subtract the smaller count from the larger one.
      \[45 - 20 = 25\]
      The volunteer collected 25 more bottles than cans.

  - id: ovd-008
    difficulty: easy
    topic: read-category-frequency
    context: true
    figure: {kind: bar, xLabel: Number of passengers, y: {label: Number of tours, min: 0, max: 10, step: 1}, categories: ['2', '3', '4', '5', '6'], series: [{values: [3, 5, 9, 7, 4]}]}
    stem: |-
      A company flew 28 helicopter tours last week. The graph summarizes the number of passengers on each tour. How many of these tours had at least 5 passengers?
    answers: ['11']
    check: 'answer == 28 - (3 + 5 + 9)'
    rationale: |-
      “At least 5” means 5 or more, so you need the bars for 5 passengers and for 6 passengers. The height of each bar is a number of tours: 7 tours had 5 passengers, and 4 tours had 6 passengers. Add the two heights.
      \[7 + 4 = 11\]
      So 11 tours had at least 5 passengers.

  - id: ovd-009
    difficulty: easy
    topic: read-category-frequency
    context: true
    figure: {kind: bar, xLabel: Type of antique, y: {label: Number sold, min: 0, max: 22, step: 2}, categories: [Chairs, Lamps, Rugs, Vases], series: [{values: [16, 10, 6, 20]}]}
    stem: |-
      A total of 70 antiques were sold at an auction. The numbers of chairs, lamps, rugs, and vases sold are shown in the graph. All the other antiques sold were mirrors. How many mirrors were sold?
    choices:
      - text: '18'
        correct: true
      - text: '24'
        mistake: |-
          This subtracts the chairs, lamps, and vases from 70 but skips the shortest bar. The 6 rugs must be taken away as well.
      - text: '50'
        mistake: |-
          This subtracts only the tallest bar, the 20 vases, from 70. The remaining 50 antiques still include the chairs, lamps, and rugs.
      - text: '52'
        mistake: |-
          This is the total of the four bars, so it counts the antiques that were not mirrors. Subtract it from 70 to finish.
    check: '16 + 10 + 6 + 20 + answer == 70'
    rationale: |-
      Mirrors have no bar, so find them by seeing what is left of the total. First read the height of each of the four bars and add.
      \[16 + 10 + 6 + 20 = 52\]
      The graph accounts for 52 of the 70 antiques, and every other antique sold was a mirror.
      \[70 - 52 = 18\]

  - id: ovd-010
    difficulty: medium
    topic: combined-group-mean
    context: true
    stem: |-
      A farmer sheared 12 sheep in the morning and 18 sheep in the afternoon, getting one fleece from each. The mean mass of the morning fleeces was 4.5 kilograms, and the mean mass of all 30 fleeces was 5.1 kilograms. What was the mean mass, in kilograms, of the afternoon fleeces?
    choices:
      - text: '3.3'
        mistake: |-
          This divides the afternoon total, 99 kilograms, by all 30 fleeces. That mass came from only the 18 sheep sheared in the afternoon.
      - text: '4.8'
        mistake: |-
          This averages 4.5 and 5.1. The afternoon fleeces pulled the overall mean up to 5.1, so their own mean has to be above 5.1.
      - text: '5.5'
        correct: true
      - text: '5.7'
        mistake: |-
          This puts 5.1 exactly halfway between the two group means. That works only when the groups are the same size, and these have 12 and 18 fleeces.
    check: '(12*4.5 + 18*answer)/30 == 5.1'
    rationale: |-
      Means can’t be subtracted to get another group’s mean, but totals can be. Multiply each mean by its number of fleeces to find the total mass for the day and for the morning.
      \[30(5.1) = 153\]
      \[12(4.5) = 54\]
      The difference is the total mass of the afternoon fleeces. Divide it by the 18 fleeces in that group.
      \[\frac{153 - 54}{18} = 5.5\]

  - id: ovd-011
    difficulty: hard
    topic: combined-group-mean
    context: true
    stem: |-
      Each sorting robot in a warehouse is either model J or model K. The mean sorting rate, in packages per hour, is 340 for the model J robots, 420 for the model K robots, and 390 for all the robots. If 6 model K robots with a mean rate of 460 packages per hour are removed, the mean rate of all the remaining robots will be 380 packages per hour. What will be the mean rate, in packages per hour, of the remaining model K robots?
    answers: ['410']
    check: 'n = 6*(460 - 380)/(390 - 380); j = n*(420 - 390)/(420 - 340); (340*j + answer*(n - j - 6))/(n - 6) == 380'
    rationale: |-
      No group size is given, so find the sizes first. Let \(n\) be the original number of robots. Removing 6 robots lowers the sum of the rates by \(6(460)\), or 2,760.
      \[390n - 2{,}760 = 380(n - 6)\]
      \[n = 48\]
      Next, let \(k\) of these 48 be model K, and write the original sum in two ways.
      \[340(48 - k) + 420k = 390(48)\]
      \[k = 30\]
      The model K rates originally add to \(30(420)\), or 12,600. Take out the 6 removed robots, and divide by the 24 that remain.
      \[\frac{12{,}600 - 2{,}760}{24} = 410\]

  - id: ovd-012
    difficulty: hard
    topic: combined-group-mean
    context: true
    stem: |-
      A grower is curing three batches of vanilla pods. The mean lengths of the pods in batches X, Y, and Z are 10, 15, and 22 centimeters (cm), respectively. The mean length of the pods in batches X and Y combined is 13 cm, and the mean length of the pods in batches Y and Z combined is 20 cm. Which of the following is closest to the mean length, in cm, of the pods in all three batches combined?
    choices:
      - text: '15.7'
        mistake: |-
          This averages 10, 15, and 22 as if the batches were the same size. The combined means show that batch Z is much larger than the others.
      - text: '16.5'
        mistake: |-
          This averages 13 and 20. Those two groups differ in size, and both contain batch Y, so their means can’t simply be averaged.
      - text: '17.5'
        mistake: |-
          This joins the ratios 2 to 3 and 2 to 5 into weights of 2, 3, and 5. Batch Y must have the same number in both ratios first.
      - text: '18.4'
        correct: true
    check: 'y = 1; x = y*(15 - 13)/(13 - 10); z = y*(20 - 15)/(22 - 20); abs(answer - (10*x + 15*y + 22*z)/(x + y + z)) < 0.05'
    rationale: |-
      Each combined mean reveals the ratio of two batch sizes. Let the batches hold \(x\), \(y\), and \(z\) pods. Write the total length of X and Y in two ways.
      \[10x + 15y = 13(x + y)\]
      \[2y = 3x\]
      Do the same for Y and Z.
      \[15y + 22z = 20(y + z)\]
      \[2z = 5y\]
      Only the ratios matter, so pick a convenient size for the shared batch. If \(y = 6\), then \(x = 4\) and \(z = 15\), for 25 pods in all. Weight each mean by its batch size.
      \[\frac{4(10) + 6(15) + 15(22)}{25} = 18.4\]

  - id: ovd-013
    difficulty: easy
    topic: frequency-table-median
    context: true
    figure: {kind: table, columns: [Number of pieces, Number of rehearsals], rows: [[1, 1], [2, 2], [3, 2], [4, 4], [5, 6]]}
    stem: |-
      The frequency table summarizes the number of pieces an orchestra practiced at each of its 15 rehearsals. What is the median number of pieces practiced at these rehearsals?
    choices:
      - text: '2'
        mistake: |-
          This is the median of the frequencies 1, 2, 2, 4, and 6. Those numbers count rehearsals, while the data values are the numbers of pieces.
      - text: '3'
        mistake: |-
          This is the middle row of the table. It ignores the frequencies: only 5 of the 15 rehearsals had 3 or fewer pieces.
      - text: '4'
        correct: true
      - text: '5'
        mistake: |-
          This is the value that occurs most often, which is the mode. The median is the value in the middle of the ordered list.
    check: 'answer == median([1, 2, 2, 3, 3, 4, 4, 4, 4, 5, 5, 5, 5, 5, 5])'
    rationale: |-
      With 15 values in order, the median is the 8th. The second column tells you how many times each value occurs, so add the frequencies from the top until you reach the 8th value. The first three rows give five values.
      \[1 + 2 + 2 = 5\]
      The next row holds the 6th through 9th values, and each of them is 4. The median is 4 pieces.

  - id: ovd-014
    difficulty: medium
    topic: frequency-table-median
    context: true
    figure: {kind: table, columns: [Time lost (seconds), Number of days], rows: [[0, 4], [1, 7], [2, 5], [4, 3], [9, 1]]}
    stem: |-
      Each day during a maintenance check, a caretaker recorded how many seconds the clock in a town’s clock tower lost that day. The results are summarized in the table. What was the mean time lost per day, in seconds, during the check?
    choices:
      - text: '1.9'
        correct: true
      - text: '2.375'
        mistake: |-
          This divides 38 seconds by 16 days, leaving out the 4 days on which no time was lost. A result of 0 is still a data value.
      - text: '3.2'
        mistake: |-
          This averages 0, 1, 2, 4, and 9 as if each occurred once. Each value has to be counted once for every day it was recorded.
      - text: '7.6'
        mistake: |-
          This divides the correct total, 38 seconds, by the 5 rows of the table. The mean per day needs the number of days, which is 20.
    check: 'answer == dot([0, 1, 2, 4, 9], [4, 7, 5, 3, 1])/sum([4, 7, 5, 3, 1])'
    rationale: |-
      The mean is the total time lost divided by the number of days. Multiply each time by the number of days on which it occurred, and add the products.
      \[0 + 7 + 10 + 12 + 9 = 38\]
      Add the frequencies to count the days, including the days when the clock lost no time.
      \[4 + 7 + 5 + 3 + 1 = 20\]
      Then divide.
      \[\frac{38}{20} = 1.9\]

  - id: ovd-015
    difficulty: medium
    topic: frequency-table-median
    context: true
    figure: {kind: table, columns: [Weaving time (hours), Number of students], rows: [[4, 3], [5, 8], [6, '\(k\)'], [7, 14], [8, 6]]}
    stem: |-
      Every student in a workshop wove one basket. The table shows the distribution of the students’ weaving times, where \(k\) is a positive integer. If the median weaving time was 6.5 hours, what is the value of \(k\)?
    answers: ['9']
    check: 'median(concat(4*ones(3), 5*ones(8), 6*ones(answer), 7*ones(14), 8*ones(6))) == 6.5'
    rationale: |-
      No student took 6.5 hours, so the median must be the average of two middle values, 6 and 7. That means exactly half of the students took 6 hours or less, and the other half took 7 hours or more. Set those two counts equal.
      \[3 + 8 + k = 14 + 6\]
      \[k = 9\]
      To check, there are then 40 students, the 20th time is 6 hours, and the 21st is 7 hours.

  - id: ovd-016
    difficulty: hard
    topic: constrained-integer-data
    stem: |-
      A data set of 9 different positive integers has a mean of 27, a median of 28, and a range of 25. What is the greatest integer that could be in this data set?
    choices:
      - text: '43'
        correct: true
      - text: '44'
        mistake: |-
          This rounds the limit on the least integer, 18.8, up to 19. The sum would then be at least 244, but it has to be 243.
      - text: '46'
        mistake: |-
          This allows repeats, such as four values of 21 and three values of 28. The integers must all be different, which uses up more of the sum.
      - text: '49'
        mistake: |-
          This starts the list at 24, the highest start that the median allows, and adds the range. That list’s sum is at least 269, too large for a mean of 27.
    check: 'f(g) = (g - 25) + (g - 24) + (g - 23) + (g - 22) + 28 + 29 + 30 + 31 + g; f(answer) <= 9*27 and f(answer + 1) > 9*27'
    rationale: |-
      The sum is \(9(27)\), or 243. If the least integer is \(m\), the greatest is \(m + 25\), so raising the greatest also raises the least. To leave room for that, keep the others as small as possible.
      The integers are all different, so the first four are at least \(m\), \(m + 1\), \(m + 2\), and \(m + 3\). The next four are at least 28, 29, 30, and 31, which add to 118. This smallest sum can’t exceed 243.
      \[(4m + 6) + 118 + (m + 25) \le 243\]
      \[m \le 18.8\]
      So \(m\) is at most 18, and the greatest integer is at most 43. The list 18, 19, 20, 25, 28, 29, 30, 31, 43 meets every condition.

  - id: ovd-017
    difficulty: hard
    topic: constrained-integer-data
    stem: |-
      A list of 10 integers, not necessarily different, has the following properties.
      - The mean is 47.
      - The range is 24.
      - The median is 40, but 40 is not in the list.
      If \(g\) is the greatest integer in the list, what is the least possible value of \(g\)?
    answers: ['60']
    check: 'f(g) = mean([g - 24, 39, 39, 39, 39, 41, g, g, g, g]); f(answer) >= 47 and f(answer - 1) < 47'
    rationale: |-
      The sum must reach 470. To get there with a small \(g\), make every other integer as large as it can be.
      In order, the 1st integer is \(g - 24\). The 5th and 6th add to 80, and since neither is 40, the 5th is at most 39. So the 2nd through 4th are at most 39 each. The 7th through 10th are at most \(g\) each. This largest sum has to be at least 470.
      \[(g - 24) + 117 + 80 + 4g \ge 470\]
      \[5g \ge 297\]
      \[g \ge 59.4\]
      The least such integer is 60. The list 36, 39, 39, 39, 39, 41, 57, 60, 60, 60 shows that it works.

  - id: ovd-018
    difficulty: hard
    topic: constrained-integer-data
    stem: |-
      Data set R consists of 7 integers, which may include repeated values. It has a mean of 36, a median of 35, and a range of 30. When the integers are listed in order and the first and last are deleted, the remaining 5 integers form data set S, which has a mean of 34. What is the greatest possible range of data set S?
    choices:
      - text: '17'
        mistake: |-
          This uses 27, 28, 35, 36, and 44, as if all the integers had to be different. Repeats are allowed, so the lower values can be smaller.
      - text: '22'
        correct: true
      - text: '28'
        mistake: |-
          This moves in by 1 from each deleted value, to 27 and 55. With a median of 35, those five integers would add to at least 179, not 170.
      - text: '30'
        mistake: |-
          This assumes that 26 and 56 can both repeat. With a median of 35, data set S would then add to at least 178, but its sum is 170.
    check: 'lo = (7*36 - 5*34 - 30)/2; hi = min(lo + 30, 5*34 - 2*lo - 2*35); answer == hi - lo'
    rationale: |-
      First find the deleted integers, \(a\) and \(b\). Their sum is the difference between the two totals, and their difference is the range of R.
      \[a + b = 7(36) - 5(34) = 82\]
      \[b - a = 30\]
      So \(a = 26\) and \(b = 56\). Deleting one value from each end keeps the median at 35, and the five integers in S add to 170.
      To stretch S, make its first four values as small as possible: 26, 26, 35, and 35. That leaves the most for the fifth.
      \[170 - 122 = 48\]
      This is allowed because it doesn’t exceed 56. The greatest possible range is \(48 - 26\), or 22.

  - id: ovd-019
    difficulty: easy
    topic: box-plot-summary
    context: true
    figure: {kind: boxPlot, x: {label: Height (centimeters), min: 110, max: 220, step: 10}, series: [{values: [120, 140, 170, 180, 210]}]}
    stem: |-
      A tide gauge in a harbor recorded the heights of 45 high tides. The box plot summarizes the data. What is the median height, in centimeters, of these high tides?
    choices:
      - text: '90'
        mistake: |-
          This is the range, \(210 - 120\), which is the distance from the end of one whisker to the end of the other.
      - text: '140'
        mistake: |-
          This is the left edge of the box, the first quartile. It marks off about the lowest quarter of the heights rather than the lowest half.
      - text: '160'
        mistake: |-
          This is halfway between the edges of the box. The median has its own line inside the box, and that line doesn’t have to be centered.
      - text: '170'
        correct: true
    check: 'summary = [120, 140, 170, 180, 210]; answer == median(summary)'
    rationale: |-
      A box plot marks five numbers. The ends of the whiskers are the minimum and the maximum, the edges of the box are the first and third quartiles, and the line inside the box is the median. Here that inner line is above 170 on the number line, so the median height is 170 centimeters.

  - id: ovd-020
    difficulty: easy
    topic: box-plot-summary
    context: true
    figure: {kind: boxPlot, x: {label: Mass of bark (kilograms), min: 10, max: 90, step: 10}, series: [{values: [20, 40, 50, 70, 80]}]}
    stem: |-
      Workers weighed the bark they harvested from each cork oak tree in a grove. Based on the box plot of the results, what is the range, in kilograms, of the masses of bark?
    choices:
      - text: '30'
        mistake: |-
          This is the width of the box, \(70 - 40\), which covers only the middle half of the data. The range includes both whiskers too.
      - text: '50'
        mistake: |-
          This is the median, shown by the line inside the box. It describes the center of the masses, not how far they spread.
      - text: '60'
        correct: true
      - text: '80'
        mistake: |-
          This is the greatest mass. The range is a difference, so you still need to subtract the least mass, which is 20 kilograms.
    check: 'summary = [20, 40, 50, 70, 80]; answer == max(summary) - min(summary)'
    rationale: |-
      The range is the greatest value minus the least value. On a box plot, those two values are at the outer ends of the whiskers, not at the edges of the box. The right whisker ends at 80 kilograms, and the left whisker ends at 20 kilograms.
      \[80 - 20 = 60\]
      The range is 60 kilograms.

  - id: ovd-021
    difficulty: medium
    topic: box-plot-summary
    context: true
    figure: {kind: boxPlot, x: {label: Daily output (megawatt-hours), min: 0, max: 30, step: 2}, series: [{name: East, values: [2, 12, 16, 18, 26]}, {name: West, values: [8, 10, 14, 24, 28]}]}
    stem: |-
      The box plots summarize the daily energy outputs, in megawatt-hours (MWh), of a farm’s east and west wind turbines over the same 60 days. Which of the following statements must be true?
    choices:
      - text: 'The range of the daily outputs was greater for the west turbine than for the east turbine.'
        mistake: |-
          The west turbine has the wider box and the higher maximum, but its range is \(28 - 8\), or 20. The east turbine’s range is \(26 - 2\), or 24.
      - text: 'The mean of the daily outputs was greater for the east turbine than for the west turbine.'
        mistake: |-
          The east turbine has the greater median, but a box plot doesn’t show the mean. The west turbine’s many high outputs could give it the greater mean.
      - text: 'The west turbine’s output was greater than 24 MWh on at least half of the days.'
        mistake: |-
          For the west turbine, 24 is the right edge of the box, the third quartile. No more than a quarter of its outputs are above that value.
      - text: 'The east turbine’s output was greater than 14 MWh on at least half of the days.'
        correct: true
    rationale: |-
      A box plot shows the minimum, the quartiles, the median, and the maximum, so test each claim against those numbers only.
      The line inside the east turbine’s box is at 16, so its median output was 16 MWh. At least half of the values in any data set are at or above the median. The east turbine therefore produced 16 MWh or more on at least half of the days, and each of those outputs is greater than 14 MWh.

  - id: ovd-022
    difficulty: medium
    topic: compare-standard-deviation
    context: true
    figure: {kind: dotPlot, xLabel: Number of grass species, values: [3, 4, 5, 6, 7, 8, 9], series: [{name: Grazed, counts: [1, 1, 3, 5, 3, 1, 1]}, {name: Burned, counts: [3, 3, 1, 1, 1, 3, 3]}]}
    stem: |-
      An ecologist counted the grass species in each of 15 grazed plots and 15 burned plots of prairie. The dot plots show the results. Compared with the data for the grazed plots, the data for the burned plots have which of the following?
    choices:
      - text: 'The same mean and a smaller standard deviation'
        mistake: |-
          The stacks for the burned plots are more even in height, but standard deviation measures how far values lie from the mean, not how much the stack heights vary.
      - text: 'The same mean and a larger standard deviation'
        correct: true
      - text: 'The same mean and the same standard deviation'
        mistake: |-
          Both data sets run from 3 to 9, so their ranges match. Standard deviation depends on every value, and far more burned plots lie near the ends.
      - text: 'A larger mean and a larger standard deviation'
        mistake: |-
          The burned plots have more high values, but they have just as many low values to balance them. Both distributions are centered at 6.
    rationale: |-
      Start with the centers. Each dot plot is symmetric about 6, so each data set has a mean of 6 species.
      Standard deviation describes how far the values typically are from the mean. For the grazed plots, 11 of the 15 values are within 1 of the mean. For the burned plots, only 3 are that close, and the other 12 are 2 or 3 away. So the burned plots have the larger standard deviation.

  - id: ovd-023
    difficulty: medium
    topic: compare-standard-deviation
    context: true
    figure: {kind: dotPlot, xLabel: Flight time (seconds), values: [20, 21, 22, 23, 24, 25, 26], series: [{name: Streamer, counts: [5, 3, 2, 1, 1, 0, 0]}, {name: Parachute, counts: [0, 0, 1, 1, 2, 3, 5]}]}
    stem: |-
      A club launched a model rocket 12 times with a streamer and 12 times with a parachute. The two sets of flight times are shown. Which of the following measures are equal for the two data sets?
      I. The median
      II. The range
      III. The standard deviation
    choices:
      - text: 'II only'
        mistake: |-
          The ranges do match, but so do the standard deviations. Longer flight times and a tail pointing the other way don’t change the distances from the mean.
      - text: 'I and II only'
        mistake: |-
          The medians are 21 and 25 seconds, so they differ. It is the two measures of spread that agree when one plot mirrors the other.
      - text: 'II and III only'
        correct: true
      - text: 'I, II, and III'
        mistake: |-
          The plots have the same stack heights, but the stacks stand at different times. The median is 21 seconds with the streamer and 25 with the parachute.
    rationale: |-
      Each median is the average of the 6th and 7th times: 21 seconds with the streamer and 25 seconds with the parachute. These are not equal.
      The ranges are equal.
      \[24 - 20 = 26 - 22 = 4\]
      For the standard deviations, notice that one dot plot is a mirror image of the other. Flipping a distribution moves its mean but leaves every dot the same distance from that mean, so the standard deviations are equal too.

  - id: ovd-024
    difficulty: hard
    topic: compare-standard-deviation
    context: true
    figure: {kind: dotPlot, xLabel: Mass (grams), values: [38, 39, 40, 41, 42, 43, 44, 45, 46], series: [{name: Oat, counts: [0, 2, 6, 2, 0, 0, 0, 0, 0]}, {name: Nut, counts: [0, 0, 0, 0, 3, 1, 2, 1, 3]}]}
    stem: |-
      The dot plots show the masses of 10 oat granola bars and 10 nut granola bars. The standard deviation of the masses of the 10 nut bars is \(r\) grams, and the standard deviation of the masses of all 20 bars is \(s\) grams. After a baker adds exactly 4 grams of icing to each oat bar and none to the nut bars, the standard deviation of the masses of all 20 bars is \(t\) grams. Which of the following is true?
    choices:
      - text: '\(r < s < t\)'
        value: 'r < s and s < t'
        mistake: |-
          This assumes that adding mass adds spread. The icing moves the oat bars toward the nut bars, so the 20 masses end up closer together.
      - text: '\(r < t < s\)'
        value: 'r < t and t < s'
        mistake: |-
          The icing does shrink the spread, but 20 values need not vary more than 10. The iced oat bars cluster at the mean, lowering the typical distance from it.
      - text: '\(s < t < r\)'
        value: 's < t and t < r'
        mistake: |-
          This assumes that including the tightly grouped oat bars always lowers the spread. Before icing, they sit far from the nut bars, which makes the combined spread large.
      - text: '\(t < r < s\)'
        value: 't < r and r < s'
        correct: true
    check: 'oat = [39, 39, 40, 40, 40, 40, 40, 40, 41, 41]; nut = [42, 42, 42, 43, 44, 44, 45, 46, 46, 46]; satisfies({r: std(nut), s: std(concat(oat, nut)), t: std(concat(oat + 4, nut))})'
    rationale: |-
      For each data set, find the mean and ask how far the values typically are from it.
      The nut bars have a mean of 44 grams, and each is at most 2 grams from it.
      Before icing, all 20 bars have a mean of 42 grams. Most are 2 or more grams from it, and several are 3 or 4 grams away, so \(s > r\).
      Icing moves the oat bars to 43, 44, and 45 grams, so the mean of all 20 becomes 44. The nut bars are as far from the mean as they were alone, but they are joined by 10 values at or next to it. The typical distance falls, so \(t < r\).
      \[t < r < s\]

  - id: ovd-025
    difficulty: easy
    topic: outlier-effect
    context: true
    figure: {kind: dotPlot, xLabel: Time until cleaning (days), values: [5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15], series: [{counts: [1, 3, 5, 2, 1, 0, 0, 0, 0, 0, 1]}]}
    stem: |-
      The dot plot shows how many days each of 13 aquarium tank filters ran before it needed cleaning. If the value of 15 days is removed from the data, what will happen to the mean and the median?
    choices:
      - text: 'The mean will decrease, and the median will not change.'
        correct: true
      - text: 'The mean will increase, and the median will not change.'
        mistake: |-
          You do divide by fewer values, but the sum also loses its largest value. Removing a value above the mean always lowers the mean.
      - text: 'The mean will not change, and the median will decrease.'
        mistake: |-
          This swaps the two measures. The mean uses the size of every value, so it is the one that responds when an extreme value is removed.
      - text: 'The mean will decrease, and the median will decrease.'
        mistake: |-
          The mean does fall, but the middle of the list stays within the tall stack at 7 days, so the median is 7 both times.
    rationale: |-
      The value 15 is far above all the others, so it pulls the mean up. Removing it makes the mean decrease.
      The median depends only on the middle of the ordered list. With 13 values, it is the 7th value, which is 7 days. With 12 values, it is the average of the 6th and 7th values, which are both 7 days. So the median does not change.
