domain: Problem-Solving and Data Analysis
flashcards:
  - id: card-psd-001
    front: |-
      How do you find \(p\%\) of a number?
    back: |-
      Multiply the number by \(\frac{p}{100}\).
      So 15% of 80 is \(0.15 \cdot 80 = 12\).
  - id: card-psd-002
    front: |-
      How do you find what percent one number is of another?
    back: |-
      \[\frac{\text{part}}{\text{whole}} \times 100\]
      The whole follows the word “of.” Since \(\frac{18}{24} = 0.75\), 18 is 75% of 24.
  - id: card-psd-003
    front: |-
      What is the formula for percent change?
    back: |-
      \[\frac{\text{new} - \text{old}}{\text{old}} \times 100\]
      Always divide by the original value. Going from 40 to 50 is a 25% increase.
  - id: card-psd-004
    front: |-
      How do you find the *mean*?
    back: |-
      Divide the sum of the values by how many there are.
      The mean of 3, 5 and 10 is \(\frac{18}{3} = 6\).
  - id: card-psd-005
    front: |-
      How do you find the *median*?
    back: |-
      Put the values in order and take the middle one. With an even count, average the middle two.
      The median of 2, 4, 8 and 15 is 6.
  - id: card-psd-006
    front: |-
      How do you solve a proportion?
    back: |-
      Put matching quantities in matching positions, then cross-multiply.
      \[\frac{3}{8} = \frac{x}{40}\]
      So \(8x = 120\), and \(x = 15\).
  - id: card-psd-007
    front: |-
      What is the probability of an event when all outcomes are equally likely?
    back: |-
      \[\frac{\text{favorable outcomes}}{\text{all outcomes}}\]
      With 3 red marbles and 9 blue, the probability of drawing red is \(\frac{3}{12} = \frac{1}{4}\).
  - id: card-psd-008
    front: |-
      How do you convert units without mixing up the steps?
    back: |-
      Multiply by fractions equal to 1, arranged so that the unwanted units cancel.
      \[3\text{ h} \times \frac{60\text{ min}}{1\text{ h}} = 180\text{ min}\]
  - id: card-psd-009
    front: |-
      Two amounts are in the ratio 2 to 3 and total 40. How do you find them?
    back: |-
      Add the parts: \(2 + 3 = 5\). Each part is \(\frac{40}{5} = 8\), so the amounts are 16 and 24.
  - id: card-psd-010
    front: |-
      How are distance, rate and time related?
    back: |-
      \[d = rt\]
      The units must match. At 12 miles per hour for 30 minutes, you travel \(12 \cdot 0.5 = 6\) miles.
  - id: card-psd-011
    front: |-
      After a 20% discount, a price is $48. How do you find the original?
    back: |-
      Divide by the multiplier. The sale price is 80% of the original:
      \[\frac{48}{0.8} = 60\]
      Adding 20% to $48 gives the wrong answer.
  - id: card-psd-012
    front: |-
      How do you combine two percent changes in a row?
    back: |-
      Multiply their factors.
      Up 10% and then down 10% is \(1.1 \cdot 0.9 = 0.99\), a 1% decrease overall.
  - id: card-psd-013
    front: |-
      What is “150% greater than \(x\)” as a multiple of \(x\)?
    back: |-
      \[2.5x\]
      Add the increase, \(1.5x\), to the original. By contrast, “150% of \(x\)” is just \(1.5x\).
  - id: card-psd-014
    front: |-
      What is the *range* of a data set?
    back: |-
      The maximum minus the minimum.
      For 4, 9 and 15, the range is \(15 - 4 = 11\).
  - id: card-psd-015
    front: |-
      What does *standard deviation* measure?
    back: |-
      How far the values typically lie from their mean.
      The set 1, 5, 9 has a greater standard deviation than 4, 5, 6, though both have a mean of 5.
  - id: card-psd-016
    front: |-
      Which does an outlier usually affect more, the mean or the median?
    back: |-
      The mean, which is pulled toward the outlier.
      Changing 1, 2, 3 to 1, 2, 30 raises the mean from 2 to 11. The median stays 2.
  - id: card-psd-017
    front: |-
      Four scores have a mean of 85. Three total 250. How do you find the fourth?
    back: |-
      Turn the mean into a total.
      \[\text{sum} = \text{mean} \times \text{count}\]
      The sum is \(85 \cdot 4 = 340\), so the fourth score is 90.
  - id: card-psd-018
    front: |-
      Calculator: how do you find the mean or median of a list?
    back: |-
      Type the function’s name, then the values in parentheses, separated by commas.
      mean(2, 7, 9) gives 6.
      median(2, 7, 9) gives 7.
  - id: card-psd-019
    front: |-
      How do you find the median from a frequency table?
    back: |-
      Total the frequencies to find the middle position, then count up to it in order of value. With 21 values, the median is the 11th. It needn’t be in the middle row.
  - id: card-psd-020
    front: |-
      How do you combine the means of two groups of different sizes?
    back: |-
      Weight each mean by its group’s size. For 10 scores averaging 70 and 30 averaging 90:
      \[\frac{10(70) + 30(90)}{40} = 85\]
  - id: card-psd-021
    front: |-
      What five values does a box plot show?
    back: |-
      The minimum, first quartile, median, third quartile and maximum. The box spans the middle half of the data, and the line inside it is the median. It doesn’t show the mean.
  - id: card-psd-022
    front: |-
      What happens to center and spread when you add the same number to every value?
    back: |-
      The mean and median shift by that number. The range and standard deviation don’t change, because the values stay just as far apart.
  - id: card-psd-023
    front: |-
      What does it mean when a point lies above the line of best fit?
    back: |-
      Its actual value is greater than the line predicts.
      If the point is \((4, 13)\) and the line passes through \((4, 10)\), the model underestimates by 3.
  - id: card-psd-024
    front: |-
      How do you tell linear growth from exponential growth?
    back: |-
      Over equal intervals, linear growth adds the same amount, and exponential growth multiplies by the same factor.
      Linear: 10, 20, 30, 40
      Exponential: 10, 20, 40, 80
  - id: card-psd-025
    front: |-
      How do you find an average rate of change?
    back: |-
      Divide the change in the output by the change in the input.
      A plant that goes from 5 cm in week 2 to 17 cm in week 6 averages \(\frac{12}{4} = 3\) cm per week.
  - id: card-psd-026
    front: |-
      What does “given that” change in a probability question?
    back: |-
      The denominator: count only the given group.
      If 12 of 30 juniors play a sport, the probability that a student plays, given that the student is a junior, is \(\frac{12}{30}\).
  - id: card-psd-027
    front: |-
      What is the formula for density?
    back: |-
      \[\text{density} = \frac{\text{mass}}{\text{volume}}\]
      A 54-gram block with a volume of 20 cubic centimeters has a density of 2.7 grams per cubic centimeter.
  - id: card-psd-028
    front: |-
      How do you convert square units?
    back: |-
      Square the conversion factor for length.
      Since 1 yard is 3 feet, 1 square yard is \(3^2 = 9\) square feet. For cubic units, cube the factor.
  - id: card-psd-029
    front: |-
      An estimate is 42% with a margin of error of 3%. What does that mean?
    back: |-
      The true value for the whole population is plausibly between 39% and 45%. Values outside that interval are less likely but not impossible.
  - id: card-psd-030
    front: |-
      How does a larger random sample affect the margin of error?
    back: |-
      It tends to make the margin smaller, so the estimate is more precise. A larger sample doesn’t fix a biased way of choosing people.
  - id: card-psd-031
    front: |-
      To whom can the results of a random sample be generalized?
    back: |-
      The population it was drawn from, and no wider.
      If 30% of a random sample from one school’s 800 students walk, estimate 240 walkers there. It tells you nothing reliable about other schools.
  - id: card-psd-032
    front: |-
      What does a study need in order to show cause and effect?
    back: |-
      Random assignment of subjects to the treatment groups. It makes the groups alike apart from the treatment. Without it, the study can show only an association.
