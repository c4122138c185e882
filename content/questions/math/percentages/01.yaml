subskill: Percentages
questions:
  - id: pct-001
    difficulty: easy
    topic: percent-of-quantity
    context: true
    stem: |-
      Students at a high school ordered 450 yearbooks. Of these yearbooks, 20% were ordered with a name printed on the cover. How many of the yearbooks were ordered with a name printed on the cover?
    choices:
      - text: '9'
        mistake: |-
          This is 2% of 450. Moving the decimal point two places to the left turns 20% into 0.20, not 0.02.
      - text: '90'
        correct: true
      - text: '360'
        mistake: |-
          This is the other 80% of the order. It counts the yearbooks that do not have a name printed on the cover.
      - text: '430'
        mistake: |-
          This subtracts 20 from 450, as though 20% were 20 yearbooks. A percent tells you what fraction of the total to take.
    check: 'answer / 450 == 20 / 100'
    rationale: |-
      A percent is a number of hundredths, so 20% can be written as 0.20. To find a percent of a total, multiply the total by that decimal.
      \[0.20(450) = 90\]
      So 90 yearbooks were ordered with a name on the cover. You can confirm this in your head: 10% of 450 is 45, and 20% is twice as much.

  - id: pct-002
    difficulty: easy
    topic: percent-of-quantity
    context: true
    stem: |-
      A bagel shop bakes 240 bagels each morning and sets aside 35% of them for delivery to nearby offices. How many bagels does the shop set aside for these deliveries each morning?
    answers: ['84']
    check: 'answer / 240 == 35 / 100'
    rationale: |-
      The whole is the 240 bagels baked, and the part you need is 35% of that whole. Write the percent as a decimal by dividing it by 100, and then multiply.
      \[0.35(240) = 84\]
      The shop sets aside 84 bagels. That size makes sense, because 35% is a little more than one-third, and one-third of 240 is 80.

  - id: pct-003
    difficulty: easy
    topic: percent-of-quantity
    context: true
    stem: |-
      It takes 60 bundles of shingles to cover a certain roof. To allow for waste, a roofer buys a number of extra bundles equal to 15% of the number it takes to cover the roof. How many extra bundles does the roofer buy?
    choices:
      - text: '9'
        correct: true
      - text: '15'
        mistake: |-
          This treats the percent as a count. There would be 15 extra bundles only if it took exactly 100 bundles to cover the roof.
      - text: '51'
        mistake: |-
          This is what remains when 15% is taken away from 60. The question asks for the 15% itself, not for the other 85%.
      - text: '69'
        mistake: |-
          This is the whole purchase: the 60 bundles that cover the roof plus the extra ones. Only the extra bundles are asked for.
    check: 'answer == 60 * 15 / 100'
    rationale: |-
      The number of extra bundles is 15% of 60. In a percent statement, the word “of” signals multiplication, so change 15% to 0.15 and multiply.
      \[0.15(60) = 9\]
      The roofer buys 9 extra bundles. Before adding this to anything, reread the last sentence: it asks for the extra amount alone, so you are finished.

  - id: pct-004
    difficulty: hard
    topic: chained-percent-comparisons
    stem: |-
      The positive number \(r\) is 25% greater than the number \(s\) and is 75% less than the sum of the numbers \(s\) and \(t\). If \(t\) is \(p\%\) greater than \(r\), what is the value of \(p\)?
    answers: ['220']
    check: 's = 7; r = s * (1 + 25/100); t = r / (1 - 75/100) - s; t == r * (1 + answer/100)'
    rationale: |-
      In each comparison, the quantity after “than” is the base. Being 75% less than a sum means being 25% of that sum.
      \[r = 1.25s\]
      \[r = 0.25(s + t)\]
      Both expressions equal \(r\), so set them equal and multiply by 4 to write \(t\) in terms of \(s\).
      \[5s = s + t\]
      \[t = 4s\]
      The last comparison has \(r\) as its base, so divide by \(r\).
      \[\frac{t}{r} = \frac{4s}{1.25s} = 3.2\]
      So \(t\) is 320% of \(r\). The first 100% only matches \(r\), which leaves \(t\) greater by 220%, and \(p = 220\).

  - id: pct-005
    difficulty: hard
    topic: chained-percent-comparisons
    stem: |-
      For positive numbers \(x\), \(y\), and \(z\), the value of \(x\) is \(p\%\) greater than \(y\), and the value of \(z\) is \(p\%\) less than \(y\), where \(0 < p < 100\). If \(x\) is \(q\%\) greater than \(z\), which expression represents \(q\) in terms of \(p\)?
    choices:
      - text: '\(2p\)'
        mistake: |-
          Adding the two percents measures the gap between \(x\) and \(z\) as a percent of \(y\). The question measures that gap against \(z\), which is smaller.
      - text: '\(\frac{200p}{100 + p}\)'
        mistake: |-
          This divides the gap by \(x\), so it gives the percent by which \(z\) is less than \(x\). “Greater than \(z\)” makes \(z\) the base.
      - text: '\(\frac{200p}{100 - p}\)'
        correct: true
      - text: '\(\frac{100(100 + p)}{100 - p}\)'
        mistake: |-
          This gives \(x\) as a percent of \(z\). To find the percent by which \(x\) is greater, you still have to subtract 100.
    check: 'y = 7; x = y * (1 + p/100); z = y * (1 - p/100); answer == 100 * (x/z - 1)'
    rationale: |-
      Every statement is a percent comparison, so the size of \(y\) does not affect the result. Choose \(y = 100\), which makes \(p\%\) of \(y\) equal to \(p\).
      \[x = 100 + p\]
      \[z = 100 - p\]
      Subtract to find how much greater \(x\) is than \(z\).
      \[x - z = 2p\]
      Because \(x\) is being compared with \(z\), divide this gap by \(z\), and multiply by 100 to get a percent.
      \[q = \frac{2p}{100 - p} \cdot 100\]
      \[q = \frac{200p}{100 - p}\]
      Test it with \(p = 20\): the expression gives 50, and 120 is indeed 50% greater than 80.

  - id: pct-006
    difficulty: hard
    topic: chained-percent-comparisons
    stem: |-
      The numbers \(a\), \(b\), and \(c\) are positive integers such that \(a\) is 12.5% greater than \(b\), and \(b\) is 40% less than \(c\). What is the least possible value of \(a + b + c\)?
    choices:
      - text: '37'
        mistake: |-
          The integers 9, 8, and 20 make \(b\) equal to 40% of \(c\). Being 40% less than \(c\) means being 60% of it.
      - text: '80'
        mistake: |-
          The integers 24, 21, and 35 make \(b\) 12.5% less than \(a\). That reverses the first comparison, whose base is \(b\), not \(a\).
      - text: '91'
        correct: true
      - text: '141'
        mistake: |-
          The integers 45, 40, and 56 make \(c\) 40% greater than \(b\). That is not the same as \(b\) being 40% less than \(c\).
    check: 'c = 1:200; b = c * 60 / 100; a = b * 1125 / 1000; nonIntegerPenalty = 1000 * ceil(mod(a, 1) + mod(b, 1)); answer == min(a + b + c + nonIntegerPenalty)'
    rationale: |-
      Since the numbers must be integers, write each multiplier as a fraction in lowest terms: 1.125 is \(\frac{9}{8}\), and 0.60 is \(\frac{3}{5}\).
      \[a = \frac{9}{8}b\]
      \[b = \frac{3}{5}c\]
      Substitute to connect \(a\) directly to \(c\).
      \[a = \frac{9}{8} \cdot \frac{3}{5}c = \frac{27}{40}c\]
      This fraction cannot be reduced, so \(a\) is an integer only when \(c\) is a multiple of 40. The smallest case, \(c = 40\), gives \(b = 24\) and \(a = 27\), which are both integers.
      \[27 + 24 + 40 = 91\]

  - id: pct-007
    difficulty: easy
    topic: part-as-percent
    context: true
    figure:
      kind: table
      columns: ['Weight (pounds)', 'Number of balls']
      rows: [[8, 11], [10, 19], [12, 30], [14, 15], [Total, 75]]
    stem: |-
      The table shows the distribution of weights for the 75 balls that a bowling alley lends to its customers. What percent of these balls weigh 12 pounds?
    choices:
      - text: '16%'
        mistake: |-
          This divides the weight, 12, by 75. The part you need is the number of balls with that weight, which is 30.
      - text: '25%'
        mistake: |-
          The 12-pound balls are one of four groups, but the groups are not the same size, so each is not simply one-fourth of the total.
      - text: '30%'
        mistake: |-
          The table’s 30 is a number of balls. It would also be the percent only if the bowling alley had 100 balls in all.
      - text: '40%'
        correct: true
    check: 'answer == 100 * 30 / (11 + 19 + 30 + 15)'
    rationale: |-
      Find the row for a weight of 12 pounds and read across: 30 balls have that weight. A percent compares a part with the whole, so divide this count by the total of 75 balls.
      \[\frac{30}{75} = 0.40\]
      Multiply by 100 to turn the decimal into a percent. Of all the balls, 40% weigh 12 pounds.

  - id: pct-008
    difficulty: easy
    topic: part-as-percent
    context: true
    figure:
      kind: table
      columns: ['Type of bouquet', 'Number sold']
      rows: [[Daisy, 21], [Lily, 6], [Rose, 14], [Tulip, 9]]
    stem: |-
      A florist sold 50 bouquets on Friday, as summarized in the table. What percent of the bouquets sold were <u>not</u> rose bouquets?
    choices:
      - text: '28%'
        mistake: |-
          This is 14 out of 50, the percent that were rose bouquets. The question asks about all the other bouquets instead.
      - text: '36%'
        mistake: |-
          There were 36 bouquets of the other types, but that count still has to be divided by the total, 50, to become a percent.
      - text: '72%'
        correct: true
      - text: '86%'
        mistake: |-
          This subtracts 14 from 100, treating the 14 rose bouquets as 14%. Out of 50 bouquets, those 14 make up 28%.
    check: 'answer == 100 * (1 - 14 / (21 + 6 + 14 + 9))'
    rationale: |-
      First count the bouquets that fit the description. Of the 50 sold, 14 were rose bouquets, so remove those from the total.
      \[50 - 14 = 36\]
      Then compare this part with the whole. Doubling the numerator and the denominator gives a fraction out of 100, which you can read as a percent.
      \[\frac{36}{50} = \frac{72}{100} = 72\%\]

  - id: pct-009
    difficulty: medium
    topic: part-as-percent
    context: true
    figure:
      kind: table
      columns: ['Group', 'Before noon', 'After noon', 'Total']
      rows: [[Adult female, 15, 25, 40], [Adult male, 3, 17, 20], [Young, 12, 8, 20], [Total, 30, 50, 80]]
    stem: |-
      On one day, 80 elephants each visited a watering hole once. The table summarizes these elephants by group and by time of arrival. What percent of the adult elephants arrived before noon?
    choices:
      - text: '22.5%'
        mistake: |-
          This divides the 18 early adults by all 80 elephants. “Of the adult elephants” limits the whole to the 60 adults.
      - text: '30%'
        correct: true
      - text: '52.5%'
        mistake: |-
          This adds 37.5% for the females and 15% for the males. Percents of different groups cannot be added; combine the counts first.
      - text: '60%'
        mistake: |-
          This is 18 out of 30, the percent of the early arrivals that were adults. The question’s whole is the adults, not the early arrivals.
    check: 'answer == 100 * (15 + 3) / (15 + 25 + 3 + 17)'
    rationale: |-
      The words after “percent of” name the whole, which here is the adult elephants. Adults fill two rows of the table, so add both row totals.
      \[40 + 20 = 60\]
      The part is the adults in those same two rows that arrived before noon.
      \[15 + 3 = 18\]
      Divide the part by the whole.
      \[\frac{18}{60} = 0.30 = 30\%\]

  - id: pct-010
    difficulty: medium
    topic: successive-percent-changes
    context: true
    stem: |-
      The number of live bacteria in a yogurt culture increased by 80% while the culture was kept warm. The number then decreased by 15% while the culture was stored in a refrigerator. What was the net percent increase in the number of live bacteria over these two periods?
    choices:
      - text: '53%'
        correct: true
      - text: '65%'
        mistake: |-
          Subtracting 15 from 80 treats both percents as parts of the starting number. The decrease was 15% of the larger number reached after the growth.
      - text: '68%'
        mistake: |-
          This takes 15% off the 80% gain only. The decrease applied to all of the bacteria, including the number present at the start.
      - text: '153%'
        mistake: |-
          The final number is 153% of the starting number, but that includes the original 100%. The increase is only the part above 100%.
    check: '1 + answer/100 == (1 + 80/100) * (1 - 15/100)'
    rationale: |-
      Each change acts on the number present at that moment, so multiply the changes instead of adding them. An 80% increase multiplies a quantity by 1.80, and a 15% decrease multiplies it by 0.85.
      \[1.80(0.85) = 1.53\]
      The final number is 1.53 times the starting number. Subtracting the original 1 leaves 0.53, a net increase of 53%.

  - id: pct-011
    difficulty: hard
    topic: successive-percent-changes
    context: true
    stem: |-
      In March, a company decreased the mass of cereal it puts in each box by 10% and increased the price per box by 17%. In October, the company increased the mass of cereal in each box by \(p\%\) and did not change the price per box. After the October change, the price per gram of cereal was 4% greater than it was before the March changes. What is the value of \(p\)?
    answers: ['25']
    check: 'initialPrice = 5; initialMass = 400; finalMass = initialMass * 0.9 * (1 + answer/100); initialPrice * 1.17 / finalMass == 1.04 * initialPrice / initialMass'
    rationale: |-
      Price per gram is price divided by mass, so its multiplier is the price multiplier divided by the mass multiplier. Start with March.
      \[\frac{1.17}{0.90} = 1.30\]
      In October, the mass is multiplied by some number \(m\), which divides the price per gram by \(m\). The overall multiplier must be 1.04.
      \[\frac{1.30}{m} = 1.04\]
      \[m = \frac{1.30}{1.04} = 1.25\]
      The mass increased by 25%, so \(p = 25\). The price per gram fell by 20% in October, but that is a different percent from the change in mass.

  - id: pct-012
    difficulty: hard
    topic: successive-percent-changes
    context: true
    stem: |-
      The monthly weight of mail carried on a seaplane route increased by 25% from April to May, decreased by \(p\%\) from May to June, and increased by 60% from June to July. The total weight carried in June and July was 4% greater than the total weight carried in April and May. What is the value of \(p\)?
    choices:
      - text: '28'
        correct: true
      - text: '35'
        mistake: |-
          If April’s weight is 100, the weight falls by 35 from May to June. That drop must be divided by May’s 125, not April’s 100.
      - text: '48'
        mistake: |-
          This makes July’s weight 4% greater than April’s. The 4% compares two totals, each covering two months, rather than the last month and the first.
      - text: '72'
        mistake: |-
          June’s weight is 72% of May’s weight, so this is the percent that remained. The decrease is the rest of the 100%.
    check: 'april = 800; may = april * 1.25; june = may * (1 - answer/100); july = june * 1.6; june + july == 1.04 * (april + may)'
    rationale: |-
      Only percents are given, so let April’s weight be 100. Then May’s is 125, and the two months total 225. The total for June and July is 4% greater.
      \[1.04(225) = 234\]
      If June’s weight is \(w\), July’s is \(1.6w\). Use their total to find \(w\).
      \[w + 1.6w = 234\]
      \[w = 90\]
      The decrease from May to June is measured against May.
      \[\frac{125 - 90}{125} = 0.28\]
      That is a 28% decrease, so \(p = 28\).

  - id: pct-013
    difficulty: easy
    topic: percent-change-chart
    context: true
    figure:
      kind: bar
      title: Carousel Riders
      xLabel: Day
      y: {label: Number of riders, min: 0, max: 400, step: 50}
      categories: [Thu, Fri, Sat, Sun]
      series: [{name: Riders, values: [200, 250, 350, 300]}]
    stem: |-
      The bar graph shows the number of people who rode a carousel on each of four days. By what percent did the number of riders increase from Thursday to Friday?
    choices:
      - text: '20%'
        mistake: |-
          This divides the increase of 50 by Friday’s 250 riders. A percent change is measured against the starting value, which is Thursday’s 200.
      - text: '25%'
        correct: true
      - text: '40%'
        mistake: |-
          This is the percent increase from Friday’s 250 riders to Saturday’s 350. The question is about the first two bars in the graph.
      - text: '50%'
        mistake: |-
          The number of riders rose by 50, but that is a number of people. Divide it by the starting number to get a percent.
    check: '200 * (1 + answer/100) == 250'
    rationale: |-
      Read the two bars: there were 200 riders on Thursday and 250 on Friday, an increase of 50 riders. To express a change as a percent, divide it by the value you started from.
      \[\frac{250 - 200}{200} = 0.25\]
      The increase is one-fourth of Thursday’s number, so the number of riders rose by 25%.

  - id: pct-014
    difficulty: medium
    topic: percent-change-chart
    context: true
    figure:
      kind: bar
      title: Hot Air Balloon Flights
      xLabel: Month
      y: {label: Number of flights, min: 0, max: 45, step: 5}
      categories: [May, June, July, Aug, Sept]
      series: [{name: Flights, values: [20, 35, 40, 30, 25]}]
    stem: |-
      A company recorded how many hot air balloon flights it made in each of five months, as shown in the bar graph. The number of flights in September was \(p\%\) less than the number in the month with the most flights. What is the value of \(p\)?
    answers: ['37.5']
    check: 'max(20, 35, 40, 30, 25) * (1 - answer/100) == 25'
    rationale: |-
      The tallest bar is July’s, at 40 flights, and September’s bar shows 25 flights. September is described as less than July, so July is the base of the comparison. Divide the difference by 40.
      \[\frac{40 - 25}{40} = 0.375\]
      As a percent this is 37.5%, so \(p = 37.5\). Dividing by 25 instead would tell you how much greater July was than September.

  - id: pct-015
    difficulty: medium
    topic: percent-change-chart
    context: true
    figure:
      kind: bar
      title: Smoothie Sales
      xLabel: Flavor
      y: {label: Number sold, min: 0, max: 200, step: 20}
      categories: [Berry, Kiwi, Mango, Peach]
      series:
        - {name: Week 1, values: [160, 40, 100, 60]}
        - {name: Week 2, values: [180, 60, 160, 100]}
    stem: |-
      A smoothie stand sells four flavors. The graph shows its sales of each flavor during its first two weeks in business. For which flavor was the percent increase in the number sold from week 1 to week 2 the greatest?
    choices:
      - text: 'Berry'
        mistake: |-
          Berry has the tallest bars, but its sales rose by only 20 from a start of 160. That is 12.5%, the smallest percent increase.
      - text: 'Kiwi'
        mistake: |-
          A small starting value can produce a large percent change, but kiwi’s rise from 40 to 60 is 50%, which two other flavors exceed.
      - text: 'Mango'
        mistake: |-
          Mango gained the most smoothies, 60, but it started at 100. Its 60% increase is less than peach’s increase of about 67%.
      - text: 'Peach'
        correct: true
    rationale: |-
      The largest gap between two bars is not always the largest percent change. For each flavor, divide the increase by that flavor’s week 1 sales.
      \[\text{Berry: } \frac{20}{160} = 12.5\%\]
      \[\text{Kiwi: } \frac{20}{40} = 50\%\]
      \[\text{Mango: } \frac{60}{100} = 60\%\]
      \[\text{Peach: } \frac{40}{60} \approx 67\%\]
      Peach sales grew the most compared with where they began, even though mango sales grew by a greater number of smoothies.

  - id: pct-016
    difficulty: medium
    topic: reverse-discount-and-tax
    context: true
    stem: |-
      An upholstery shop gave Imani a 20% discount on its regular price for putting new fabric on a chair. After a 5% sales tax was applied to the discounted price, she paid $378. What was the shop’s regular price for this work?
    choices:
      - text: '$360.00'
        mistake: |-
          Dividing by 1.05 removes the tax and leaves the discounted price. The 20% discount still has to be undone to reach the regular price.
      - text: '$430.92'
        mistake: |-
          This takes 5% off $378 and then adds 20%. The opposite percent change does not undo a change, because it acts on a different base.
      - text: '$450.00'
        correct: true
      - text: '$472.50'
        mistake: |-
          Dividing $378 by 0.80 undoes the discount but leaves the tax in. This is what Imani would have paid, with tax, at the regular price.
    check: 'answer * (1 - 20/100) * (1 + 5/100) == 378'
    rationale: |-
      Let \(r\) be the regular price, in dollars, and follow the changes in order. The discount multiplies the price by 0.80, and the tax multiplies the result by 1.05.
      \[1.05(0.80r) = 378\]
      \[0.84r = 378\]
      To work back to an original amount, divide by the combined multiplier.
      \[r = \frac{378}{0.84} = 450\]
      The regular price was $450.

  - id: pct-017
    difficulty: hard
    topic: reverse-discount-and-tax
    context: true
    stem: |-
      At a store that sells dollhouse furniture, the original price of a miniature piano was 50% greater than the original price of a miniature desk. A collector bought the piano at 30% off its original price and the desk at 20% off its original price. The collector paid a total of $62.16, which included a 5% sales tax on the discounted prices. What was the original price, in dollars, of the piano?
    answers: ['48']
    check: 'deskPrice = answer / 1.5; (answer * (1 - 0.3) + deskPrice * (1 - 0.2)) * 1.05 == 62.16'
    rationale: |-
      The tax applies to the whole purchase, so remove it first.
      \[\frac{62.16}{1.05} = 59.20\]
      The two discounts differ, so they cannot be undone in one step. Let \(d\) be the desk’s original price, in dollars, which makes the piano’s \(1.5d\). The collector paid 70% of the piano’s price and 80% of the desk’s.
      \[0.70(1.5d) + 0.80d = 59.20\]
      \[1.85d = 59.20\]
      \[d = 32\]
      That is the price of the desk, and the question asks for the piano.
      \[1.5(32) = 48\]

  - id: pct-018
    difficulty: hard
    topic: reverse-discount-and-tax
    context: true
    stem: |-
      Tomas and Lena bought fountain pens with the same list price. Tomas received a discount of \(p\%\) and paid an 8% sales tax on the discounted price. Lena received a discount of \(2p\%\) and paid a 5% sales tax on the discounted price. The total Tomas paid was 80% greater than the total Lena paid and was $40.26 less than the list price. What was the list price of each pen?
    choices:
      - text: '$124.74'
        mistake: |-
          This is the total Tomas paid after his 30% discount and 8% tax. The list price is $40.26 more than that total.
      - text: '$134.20'
        mistake: |-
          This finds \(p = 30\) but sets 30% of the list price equal to $40.26. The tax takes back part of the discount, so Tomas’s total is only 24.4% below the list price.
      - text: '$165.00'
        correct: true
      - text: '$183.00'
        mistake: |-
          This combines 30% off and 8% tax into 22% off, and divides $40.26 by 0.22. The tax is 8% of the discounted price, not of the list price.
    check: 'firstTotal = answer - 40.26; rate = 1 - firstTotal / (1.08 * answer); firstTotal == 1.8 * answer * (1 - 2*rate) * 1.05'
    rationale: |-
      Let \(L\) be the list price and \(r = \frac{p}{100}\). Tomas paid \(1.08(1 - r)L\), and Lena paid \(1.05(1 - 2r)L\). His total is 1.8 times hers, and \(1.8(1.05) = 1.89\). Dividing both totals by \(L\) leaves only one unknown.
      \[1.08(1 - r) = 1.89(1 - 2r)\]
      \[2.7r = 0.81\]
      \[r = 0.3\]
      So Tomas paid \(1.08(0.7)L\), or \(0.756L\). The $40.26 is the gap between the list price and this total.
      \[L - 0.756L = 40.26\]
      \[L = \frac{40.26}{0.244} = 165\]
      Calculator: enter the first equation with \(x\) in place of \(r\) to find the discount rate.

  - id: pct-019
    difficulty: easy
    topic: percent-multiplier-expression
    stem: |-
      Which expression represents the result of increasing the positive quantity \(w\) by 7%?
    choices:
      - text: '\(0.07w\)'
        mistake: |-
          This is only the amount of the increase. The result also includes the original quantity, so \(w\) must be added to it.
      - text: '\(0.93w\)'
        mistake: |-
          This subtracts 7% from 100%, so it represents a decrease. An increase needs a multiplier that is greater than 1.
      - text: '\(1.07w\)'
        correct: true
      - text: '\(1.7w\)'
        mistake: |-
          This represents an increase of 70%. Seven percent is seven hundredths, so it is written as 0.07 rather than 0.7.
    check: 'answer == w + w * 7 / 100'
    rationale: |-
      Increasing a quantity by 7% means keeping all of it and adding 7% of it on top. As a decimal, 7% is 0.07, so the amount added is \(0.07w\). Combine the like terms, remembering that \(w\) has a coefficient of 1.
      \[w + 0.07w = 1.07w\]
      Any percent increase works this way: add the decimal to 1, and multiply.

  - id: pct-020
    difficulty: easy
    topic: percent-multiplier-expression
    stem: |-
      When a positive number \(n\) is decreased by \(p\%\), the result is \(0.62n\). What is the value of \(p\)?
    choices:
      - text: '0.38'
        mistake: |-
          The decrease is 0.38 of the number, but \(p\) is a percent. Multiply the decimal by 100 to express it that way.
      - text: '0.62'
        mistake: |-
          This copies the multiplier, which is the fraction of the number that remains. You need the part that was removed, written as a percent.
      - text: '38'
        correct: true
      - text: '62'
        mistake: |-
          The result is 62% of \(n\), so this is the percent left over. A decrease of 62% would leave only \(0.38n\).
    check: 'n = 50; n - n * answer / 100 == 0.62 * n'
    rationale: |-
      A multiplier tells you how much of a number remains. Multiplying by 0.62 leaves 62% of \(n\). The number began as 100% of itself, so subtract to find the percent that was removed.
      \[100 - 62 = 38\]
      So \(p = 38\). To check, start with 100: decreasing it by 38% gives 62, which is 0.62 times 100.

  - id: pct-021
    difficulty: medium
    topic: percent-multiplier-expression
    stem: |-
      The value of \(y\) is 0.4% less than the value of \(x\), where \(x > 0\). Which equation gives \(y\) in terms of \(x\)?
    choices:
      - text: '\(y = 0.004x\)'
        mistake: |-
          This makes \(y\) equal to 0.4% of \(x\). That is the amount to be taken away from \(x\), not the amount left afterward.
      - text: '\(y = 0.6x\)'
        mistake: |-
          Subtracting 0.4 from 1 gives a 40% decrease. Although 0.4% already has a decimal point, it must still be divided by 100.
      - text: '\(y = 0.96x\)'
        mistake: |-
          This moves the decimal point only one place, turning 0.4% into 0.04. The result is a 4% decrease, ten times too large.
      - text: '\(y = 0.996x\)'
        correct: true
    check: 'answer == x - x * 0.4 / 100'
    rationale: |-
      The percent sign always means “divided by 100,” even when the number in front of it is less than 1.
      \[0.4\% = \frac{0.4}{100} = 0.004\]
      Since \(y\) is less than \(x\) by that share of \(x\), subtract and combine like terms.
      \[y = x - 0.004x\]
      \[y = 0.996x\]
      A decrease of less than 1% should leave more than 99% of the original, and it does.

  - id: pct-022
    difficulty: medium
    topic: percent-above-hundred
    stem: |-
      The number 126 is 250% greater than the number \(k\). What is the value of \(k\)?
    choices:
      - text: '36'
        correct: true
      - text: '50.4'
        mistake: |-
          Dividing by 2.5 makes 126 equal to 250% of \(k\). “Greater than” adds the 250% to the original 100%, so the multiplier is 3.5.
      - text: '84'
        mistake: |-
          This divides by 1.5, subtracting 100% from 250% when it should be added. The number 126 is only 50% greater than 84.
      - text: '441'
        mistake: |-
          This is the number that is 250% greater than 126. The comparison runs the other way, so \(k\) must be less than 126.
    check: 'answer + answer * 250 / 100 == 126'
    rationale: |-
      “Greater than” means that the percent is added to the original number. Here 250% of \(k\), or \(2.5k\), is added to \(k\) itself.
      \[k + 2.5k = 126\]
      \[3.5k = 126\]
      Divide by the multiplier to recover the original.
      \[k = 36\]
      To check, 250% of 36 is 90, and adding 90 to 36 gives 126.

  - id: pct-023
    difficulty: hard
    topic: percent-above-hundred
    stem: |-
      The numbers \(x\), \(y\), and \(z\) are positive. The sum of \(x\) and \(y\) is 240% greater than \(y\), and the sum of \(x\) and \(z\) is 250% of \(z\). The value of \(z\) is what percent of the value of \(y\)?
    choices:
      - text: '60%'
        mistake: |-
          Since \(z = 1.6y\), this is the percent by which \(z\) is greater than \(y\). “Percent of” also counts the first 100%.
      - text: '96%'
        mistake: |-
          This uses \(x = 2.5z\), reading the second statement as “250% greater than.” The sum itself is \(2.5z\), so \(x\) is only \(1.5z\).
      - text: '136%'
        mistake: |-
          This sets \(3.4y\) equal to \(2.5z\), as though the two sums were equal. They share only \(x\), which must be isolated in each equation first.
      - text: '160%'
        correct: true
    check: 'y = 5; x = y * (1 + 240/100) - y; z = y * answer / 100; x + z == z * 250 / 100'
    rationale: |-
      The two statements look alike but translate differently. “240% greater than” gives a multiplier of 3.4, while “250% of” gives a multiplier of 2.5.
      \[x + y = 3.4y\]
      \[x + z = 2.5z\]
      Only \(x\) appears in both equations, so isolate it in each: \(x = 2.4y\) and \(x = 1.5z\). Set these equal, and solve for \(z\).
      \[1.5z = 2.4y\]
      \[z = 1.6y\]
      A multiplier of 1.6 means that \(z\) is 160% of \(y\).

  - id: pct-024
    difficulty: hard
    topic: percent-above-hundred
    stem: |-
      The perimeter of square B is 140% of the perimeter of square A. The area of square C is 525% greater than the area of square B. The side length of square C is \(p\%\) greater than the side length of square A. What is the value of \(p\)?
    answers: ['250']
    check: 'sideA = 10; sideB = 4 * sideA * 1.4 / 4; sideC = sideA * (1 + answer/100); sideC^2 == sideB^2 * (1 + 525/100)'
    rationale: |-
      Call the side lengths \(a\), \(b\), and \(c\). Perimeter is proportional to side length, so “140% of” carries over directly to the sides.
      \[b = 1.4a\]
      An area that is 525% greater is 625% of the original. Take square roots to turn this area comparison into a length comparison.
      \[c^2 = 6.25b^2\]
      \[c = 2.5b\]
      Substitute to compare square C with square A.
      \[c = 2.5(1.4a) = 3.5a\]
      So \(c\) is 350% of \(a\), which is 250% greater than \(a\). The value of \(p\) is 250.

  - id: pct-025
    difficulty: easy
    topic: whole-from-percent
    stem: |-
      18 is 30% of what number?
    choices:
      - text: '5.4'
        mistake: |-
          This is 30% of 18. In the question, 18 is the part rather than the whole, so the missing number must be greater than 18.
      - text: '23.4'
        mistake: |-
          This increases 18 by 30%. Testing it shows the problem: 30% of 23.4 is about 7, which is far short of 18.
      - text: '54'
        mistake: |-
          Tripling 18 treats 30% as exactly one-third. Three parts of 30% make only 90% of the number, so this falls a little short.
      - text: '60'
        correct: true
    check: 'answer * 30 / 100 == 18'
    rationale: |-
      Turn the sentence into an equation, with “is” as the equals sign and “of” as multiplication. Call the unknown number \(n\).
      \[18 = 0.30n\]
      You know the part and need the whole, so divide by the decimal.
      \[n = \frac{18}{0.30} = 60\]
      Another way to see it: if 30% of the number is 18, then 10% is 6, and 100% is 60.
