subskill: Evaluating statistical claims
questions:
  - id: esc-001
    difficulty: easy
    topic: generalizable-population
    context: true
    stem: |-
      A dance supply company selected 150 orders at random from all the ballet shoe orders it received last March. Of the selected orders, 18% included a request for rush delivery. Which of the following is the largest population to which this result can be generalized?
    choices:
      - text: 'The 150 ballet shoe orders selected for the sample'
        mistake: |-
          These orders are the sample itself. Because they were picked at random, they can represent the larger group of orders they were picked from.
      - text: 'All ballet shoe orders the company received last March'
        correct: true
      - text: 'All ballet shoe orders the company received last year'
        mistake: |-
          Orders from the other eleven months had no chance of being selected, and demand for rush delivery could change with the season.
      - text: 'All orders of any kind the company received last March'
        mistake: |-
          The month is right, but only ballet shoe orders were sampled. Customers buying tights or costumes may be in more or less of a hurry.
    rationale: |-
      A random sample represents the group it was drawn from, and nothing wider. Find that group by reading what follows “at random from.”
      Here it is all the ballet shoe orders the company received last March. That phrase sets two limits, the product and the month, and the population must keep both of them.

  - id: esc-002
    difficulty: medium
    topic: generalizable-population
    context: true
    stem: |-
      Riders can rent a city’s shared electric scooters with a monthly pass or pay by the trip. To learn how the city’s residents feel about scooter parking, a planner selected 400 people at random from a list of all monthly pass holders who took at least one trip in June. All 400 responded, and 64% said that parking spaces are too far apart. What is the largest group to which the survey’s results can be generalized?
    choices:
      - text: 'All city residents who have ever rented one of the scooters'
        mistake: |-
          The planner wanted to learn about residents, but a goal doesn’t set the population. Residents who paid by the trip or skipped June weren’t on the list.
      - text: 'All riders who took at least one scooter trip during June'
        mistake: |-
          This keeps the June condition and drops the pass condition. Riders who paid by the trip couldn’t be selected, and their opinions may differ.
      - text: 'All riders who held a monthly scooter pass during June'
        mistake: |-
          This includes people who held a pass but didn’t ride that month. They weren’t on the list, so the sample doesn’t represent them.
      - text: 'All monthly pass holders who took a scooter trip during June'
        correct: true
    rationale: |-
      Set aside what the planner hoped to learn and ask who could actually have been selected. To be on the list, a person had to meet two conditions: hold a monthly pass and take at least one trip in June.
      The results extend to everyone who meets both. Dropping either condition adds people who had no chance of being surveyed.

  - id: esc-003
    difficulty: hard
    topic: generalizable-population
    context: true
    stem: |-
      Three years ago, a restoration team planted 200 coral fragments on each of 90 reefs: 60 shallow reefs and 30 deep reefs. This year, a biologist selected 20 of the shallow reefs at random and found that 75% of the fragments planted on them were still alive. She then measured a random sample of the living fragments on those 20 reefs and found that 60% of the sample had doubled in length since being planted. Which of the following conclusions is best supported by these results?
    choices:
      - text: 'More than 25% of the fragments planted on the 30 deep reefs doubled in length.'
        mistake: |-
          A claim this modest sounds safe, but no deep reef could have been selected. The results say nothing about those reefs, where perhaps no fragment doubled at all.
      - text: 'More than 50% of the fragments now living on the 90 reefs doubled in length.'
        mistake: |-
          The 60% describes living fragments on shallow reefs. If all 6,000 deep fragments lived without doubling, the overall share would be about 5,400 of 15,000, or 36%.
      - text: 'More than 25% of the fragments planted on the 90 reefs doubled in length.'
        correct: true
      - text: 'More than 50% of the fragments planted on the 20 selected reefs doubled in length.'
        mistake: |-
          Staying with the selected reefs sounds safe, but the 60% applies only to their living fragments. That accounts for just 45% of those planted, and the dead ones weren’t measured.
    rationale: |-
      Both selections were random, so the 60% extends to the living fragments on all 60 shallow reefs. It says nothing about dead fragments or deep reefs. Estimate how many of the 12,000 shallow fragments survived and doubled.
      \[0.60(0.75)(12{,}000) = 5{,}400\]
      A claim about a wider group is supported only if it holds whatever happened to the fragments that couldn’t be sampled. Even if none of those doubled, these 5,400 are still part of the 18,000 planted on the 90 reefs.
      \[\frac{5{,}400}{18{,}000} = 30\%\]
      That is already more than 25%, and the dead and deep fragments could only raise it.

  - id: esc-004
    difficulty: hard
    topic: assignment-versus-selection
    context: true
    stem: |-
      A botanist ran two germination trials with lupine seeds from a warehouse. For trial 1, she selected 400 seeds at random from the whole warehouse and sorted them by whether their coats were already scratched. For trial 2, she took 400 unscratched seeds from the top of one sack, selected 200 of them at random, and scratched the coats of those 200. In each trial, all 400 seeds were planted under the same conditions, and the scratched seeds germinated at a significantly higher rate than the unscratched seeds.
      Which of the following conclusions is supported?
      I. For the seeds in the warehouse, having a scratched coat is associated with a higher germination rate.
      II. For the seeds in trial 2, scratching the coat caused a higher germination rate.
      III. For the seeds in the warehouse, scratching the coat causes a higher germination rate.
    choices:
      - text: 'I only'
        mistake: |-
          Trial 2 used a convenient sample, but choosing at random which seeds to scratch is random assignment. That supports cause and effect for those seeds.
      - text: 'II only'
        mistake: |-
          Trial 1 can’t show a cause, but statement I claims only an association. A random sample of the whole warehouse is enough to support that.
      - text: 'I and II only'
        correct: true
      - text: 'I, II, and III'
        mistake: |-
          This borrows random selection from one trial and random assignment from the other. The effect of scratching was tested only on seeds from the top of one sack.
    rationale: |-
      Judge each trial by what was left to chance.
      Trial 1 sampled the whole warehouse at random, but the seeds came already scratched or not. It supports an association throughout the warehouse, which is statement I.
      In trial 2, “selected at random” describes which seeds got the treatment, so it is really random assignment. It supports a cause, but only for seeds like those at the top of that sack, which is statement II.
      Statement III needs random assignment within a sample that represents the warehouse, and neither trial had that.

  - id: esc-005
    difficulty: hard
    topic: assignment-versus-selection
    context: true
    stem: |-
      An airport has two terminals, each with its own baggage crew and conveyor system. A manager flipped a coin to decide which terminal would try electronic bag tags for one week. As a result, all bags checked at the north terminal that week had electronic tags, and all bags checked at the south terminal had paper tags. The manager selected 300 of that week’s bags at random from each terminal. The mean handling time was significantly shorter for the north terminal’s sample. Which of the following best describes what the study provides good evidence for?
    choices:
      - text: 'A difference that holds for that week’s bags overall, but not one that can be attributed to the tags'
        correct: true
      - text: 'A difference that holds for that week’s bags overall, and one that can be attributed to the tags'
        mistake: |-
          The coin flip looks like random assignment, but it placed whole terminals, not bags. A faster crew or conveyor would produce the same result.
      - text: 'A difference that holds just for the 600 sampled bags, but one that can be attributed to the tags'
        mistake: |-
          This reverses the roles of the two random steps. Sampling bags at random lets the result extend further, while one coin flip can’t separate tags from terminals.
      - text: 'A difference that holds just for the 600 sampled bags, and not one that can be attributed to the tags'
        mistake: |-
          The caution about cause is right, but each sample was drawn at random from its terminal, so the comparison extends to that week’s bags overall.
    rationale: |-
      Check selection and assignment separately. Bags were selected at random from each terminal, so the samples represent that week’s bags at the two terminals.
      Random assignment supports a cause because it makes the groups alike in everything except the treatment. A single coin flip didn’t do that. Every electronic tag went through one crew and conveyor, and every paper tag went through the other.
      The north terminal was very likely faster that week, but it might have been faster with paper tags too.

  - id: esc-006
    difficulty: hard
    topic: assignment-versus-selection
    context: true
    figure:
      kind: table
      title: Mean mushroom yield per log (grams)
      columns: [Supplier, 12-hour soak, 24-hour soak]
      rows: [[Hillside, 410, 470], [Lakeview, 560, 620]]
    stem: |-
      A farm grows mushrooms on 3,000 logs, each bought from one of two suppliers and stored in one of two sheds, with a separate shed for each supplier’s logs. The grower selected 80 logs at random from each shed. Half of each set of 80, chosen at random, were soaked for 12 hours, and the rest were soaked for 24 hours. The table shows the results. The differences between soaking times and between suppliers were all too large to be explained by chance. For the farm’s 3,000 logs, which conclusion is best supported?
    choices:
      - text: 'Both soaking time and choice of supplier have been shown to affect the yield.'
        mistake: |-
          Logs were selected at random from each supplier, not assigned to one. The supplier gap could come from a difference between the sheds, such as humidity.
      - text: 'Choice of supplier has been shown to affect the yield, but soaking time has not.'
        mistake: |-
          The 150-gram supplier gap is larger than the 60-gram soaking gap, but size doesn’t establish a cause. Only soaking time was assigned at random.
      - text: 'Neither soaking time nor choice of supplier has been shown to affect the yield.'
        mistake: |-
          The two suppliers’ logs differ, but that doesn’t spoil the soaking comparison. Each supplier’s logs were split evenly and at random between the two times.
      - text: 'Soaking time has been shown to affect the yield, but choice of supplier has not.'
        correct: true
    rationale: |-
      One study can be an experiment for one variable and merely observational for another.
      Soaking time was assigned at random within each set of logs, so the 60-gram gain can be credited to the longer soak. Because the logs were randomly selected from both sheds, that conclusion extends to the farm’s 3,000 logs.
      Supplier was not assigned. Each supplier’s logs also sat in a different shed, so the 150-gram gap is an association that the sheds could explain.

  - id: esc-007
    difficulty: easy
    topic: identify-sampling-bias
    context: true
    stem: |-
      A county board wants to estimate the percentage of the county’s adults who favor spending tax money to enlarge the fairgrounds. A board member surveyed 500 adults as they entered the county fair, and 82% were in favor. Which of the following best explains why this result may not represent all adults in the county?
    choices:
      - text: 'Adults at the fair may favor the plan more than other adults do.'
        correct: true
      - text: 'A sample of 500 adults may be too small to give a useful estimate.'
        mistake: |-
          A random sample of 500 can give a good estimate for a whole county. Asking even more fairgoers would leave the real flaw in place.
      - text: 'The adults in favor may greatly outnumber those opposed in the sample.'
        mistake: |-
          A lopsided result isn’t a flaw in itself. A well-chosen sample would also be lopsided if most adults in the county held one view.
      - text: 'Children at the fair may feel differently about the plan than adults do.'
        mistake: |-
          The board wants to know about adults, so leaving children out is correct. What matters is which adults had a chance to be asked.
    rationale: |-
      Compare the people who were asked with the people the board wants to describe. The board cares about all adults in the county, but only adults attending the fair could be surveyed.
      People who go to the fair use the fairgrounds, so they are more likely to want them enlarged. When the location of a survey is tied to its question, expect a biased result.

  - id: esc-008
    difficulty: easy
    topic: identify-sampling-bias
    context: true
    stem: |-
      A suspension bridge has 240 vertical cables, some over land and some over salt water. To estimate the proportion of these cables that have rust, an inspector examined the 40 cables over land because they were the easiest to reach. What is the main flaw in this sampling method?
    choices:
      - text: 'The sample contains fewer than half of the cables on the bridge.'
        mistake: |-
          A sample doesn’t need to cover half of a population. Forty cables picked at random from the entire bridge could give a reasonable estimate.
      - text: 'The sample contains no cables from other suspension bridges.'
        mistake: |-
          The estimate concerns this bridge’s 240 cables. Cables on other bridges aren’t part of that population, so they don’t belong in the sample.
      - text: 'The sample contains cables from just one kind of location.'
        correct: true
      - text: 'The sample contains cables examined by just one inspector.'
        mistake: |-
          Who examines the cables has nothing to do with how they were chosen. A second inspector checking the same 40 would still miss every cable over the water.
    rationale: |-
      A sample represents a population best when every member has a chance of being chosen. The inspector chose by convenience, so no cable over the water could be examined.
      Those cables face different conditions and may rust at a different rate. Selecting 40 cables at random from all 240 would remove this bias without making the sample any larger.

  - id: esc-009
    difficulty: medium
    topic: identify-sampling-bias
    context: true
    stem: |-
      A funicular railway carries passengers up a steep hill and sells one ticket for each ride. To estimate the mean number of rides taken last month by the people who rode at least once, a manager selected 200 of last month’s tickets at random and found how many rides each ticket’s user took that month. Which statement best describes the estimate this method will produce?
    choices:
      - text: 'It is likely too low, because occasional riders had a greater chance of being selected.'
        mistake: |-
          Occasional riders may be numerous, but each one used few tickets. Any one of them is less likely to be picked than a daily commuter is.
      - text: 'It is likely too high, because frequent riders had a greater chance of being selected.'
        correct: true
      - text: 'It is likely too high, because people who never rode had no chance of being selected.'
        mistake: |-
          The direction is right, but the reason isn’t. The manager wants the mean for people who rode at least once, so nonriders should be left out.
      - text: 'It is likely accurate, because all of the riders had an equal chance of being selected.'
        mistake: |-
          Every ticket had an equal chance, but every rider didn’t. Someone who rode 40 times had 40 tickets that could have been drawn.
    rationale: |-
      The words “at random” aren’t enough; check what was selected. The manager wants to describe riders but sampled tickets.
      A commuter who took 40 rides has 40 tickets in the pool, while a visitor who rode once has just 1. Frequent riders will make up more than their share of the sample, and their large ride counts will pull the estimated mean upward.

  - id: esc-010
    difficulty: medium
    topic: association-not-causation
    context: true
    stem: |-
      A town’s water department selected 350 of the town’s households at random and recorded whether each owned a rain barrel and how much tap water each used last summer. The households that owned a rain barrel used significantly less tap water, on average, than those that did not. Which conclusion is best supported by these results?
    choices:
      - text: 'Among households in the town, owning a rain barrel tends to bring about lower tap water use.'
        mistake: |-
          “Bring about” claims a cause. Households decided for themselves whether to own a barrel, and those that did may save water in other ways too.
      - text: 'Among households in the state, owning a rain barrel tends to go along with lower tap water use.'
        mistake: |-
          This correctly claims only an association, but it stretches too far. The sample came from one town, which may not resemble the rest of the state.
      - text: 'Among households in the sample, owning a rain barrel tends to bring about lower tap water use.'
        mistake: |-
          Limiting the claim to the sample sounds careful, but it still asserts a cause. Without random assignment, that isn’t established even for these 350 households.
      - text: 'Among households in the town, owning a rain barrel tends to go along with lower tap water use.'
        correct: true
    rationale: |-
      The households were selected at random from the town, so a clear pattern in the sample can be extended to the town.
      However, the department only recorded who owned a barrel; it didn’t assign barrels. Owners might already be more careful with water, which could explain their lower use. The study shows that the two things occur together, not that one produces the other.

  - id: esc-011
    difficulty: medium
    topic: association-not-causation
    context: true
    figure:
      kind: scatter
      x: {label: Flock size (cranes), min: 0, max: 160, step: 20}
      y: {label: Time on watch (%), min: 0, max: 40, step: 5}
      points: [[10, 34], [20, 28], [30, 31], [45, 24], [60, 26], [70, 19], [85, 21], [100, 14], [110, 17], [125, 11], [140, 13], [150, 8]]
    stem: |-
      An ecologist observed 12 flocks of sandhill cranes feeding in different fields. The scatterplot shows the size of each flock and the mean percentage of time that its cranes spent watching for predators. Which statement about these flocks is best supported by the data?
    choices:
      - text: 'Cranes in larger flocks tended to spend less time on watch, but the data do not show why.'
        correct: true
      - text: 'Cranes in larger flocks tended to spend more time on watch, but the data do not show why.'
        mistake: |-
          The caution about cause is right, but the trend is reversed. The points fall from about 34% for the smallest flock to about 8% for the largest.
      - text: 'Adding cranes to one of the smaller flocks would tend to reduce its time on watch.'
        mistake: |-
          Predicting what a change would do is a claim about cause. The ecologist never changed any flock’s size, and the fields may differ in danger.
      - text: 'Spending less time on watch tended to cause a flock to attract more cranes to its field.'
        mistake: |-
          Turning the cause around doesn’t make it better supported. Observing that two quantities vary together can’t show which one, if either, drives the other.
    rationale: |-
      First read the trend. The points fall from left to right, so larger flocks tended to spend a smaller percentage of their time on watch.
      Then check the design. The ecologist observed the flocks as they were and assigned nothing. A third factor could produce the pattern: safer fields might both draw more cranes and require less watching. The data support a negative association without revealing its cause.

  - id: esc-012
    difficulty: hard
    topic: association-not-causation
    context: true
    figure:
      kind: table
      title: Percent of crews that finished in time
      columns: [Type of crew, New sails, Old sails]
      rows: [[Expert, '70%', '85%'], [Novice, '20%', '35%'], [All crews, '60%', '45%']]
    stem: |-
      Each of the 350 crews in a regatta was classified as expert or novice. Of these crews, 50 chose to use new sails, and the other 300 chose to use old sails. For each combination of crew and sails, the table shows the percent of the crews that finished within the time limit. Which of the following conclusions is best supported by the data?
    choices:
      - text: 'Expert crews were 4 times as likely as novice crews to choose new sails, and for each type of crew, new sails were associated with a lower finishing rate.'
        mistake: |-
          Among crews with new sails, experts outnumber novices 40 to 10. But likelihood compares each count with its own group: 40 of 100 experts and 10 of 250 novices.
      - text: 'Expert crews were 10 times as likely as novice crews to choose new sails, and for each type of crew, new sails were associated with a lower finishing rate.'
        correct: true
      - text: 'Expert crews were 4 times as likely as novice crews to choose new sails, and for each type of crew, new sails were responsible for a lower finishing rate.'
        mistake: |-
          This compares the counts 40 and 10 instead of the rates 40% and 4%. It also claims a cause, although the crews chose their own sails.
      - text: 'Expert crews were 10 times as likely as novice crews to choose new sails, and for each type of crew, new sails were responsible for a lower finishing rate.'
        mistake: |-
          The factor is right, but comparing crews of the same type accounts only for experience. Crews that chose new sails may differ in other ways, such as their boats.
    rationale: |-
      Each percent in the last row is a weighted average of the two above it, so it reveals the mix of crews. Let \(x\) and \(y\) be the fractions of the new-sail and old-sail crews that were expert.
      \[70x + 20(1 - x) = 60\]
      \[85y + 35(1 - y) = 45\]
      So \(x = 0.8\) and \(y = 0.2\). New sails were chosen by 40 expert and 10 novice crews, and old sails by 60 expert and 240 novice crews. Compare the share of each type that chose new sails.
      \[\frac{40}{100} \div \frac{10}{250} = 10\]
      For each type of crew, the finishing rate was lower with new sails. The sails weren’t assigned at random, so this shows an association, not a cause.

  - id: esc-013
    difficulty: easy
    topic: choose-study-design
    context: true
    stem: |-
      A city has 600 snowplow routes. An official wants to estimate the mean time it took to clear a route after a recent storm but can review the records for only 50 routes. Which method of choosing the routes is most likely to give an accurate estimate?
    choices:
      - text: 'Select 50 routes at random from those in the downtown area.'
        mistake: |-
          The selection is random, but it covers only one part of the city. Downtown streets may take more or less time to clear than others.
      - text: 'Select the first 50 routes that drivers reported as cleared.'
        mistake: |-
          The routes reported first are probably the quickest ones to clear, so their mean time would likely be lower than the mean for all routes.
      - text: 'Select 50 routes at random from a list of all the city’s routes.'
        correct: true
      - text: 'Select the 50 routes that drew the most calls from residents.'
        mistake: |-
          Residents tend to call when a street stays snowy, so these routes were probably among the slowest and would push the estimate too high.
    rationale: |-
      To estimate a value for a whole population, draw a random sample from that whole population. Here the population is all 600 routes, so each one should have the same chance of being reviewed.
      Choosing by neighborhood, by finishing order, or by residents’ calls favors routes whose clearing times may be unusual, and that would tilt the estimate.

  - id: esc-014
    difficulty: easy
    topic: choose-study-design
    context: true
    stem: |-
      A foundry has 40 identical bronze sculptures and wants to determine whether a wax coating causes bronze to discolor more slowly. The sculptures will be examined after one year. Which plan is most appropriate for this purpose?
    choices:
      - text: 'Wax 20 sculptures chosen at random, and display all 40 in one courtyard.'
        correct: true
      - text: 'Wax 20 sculptures chosen at random, and display only those 20 indoors.'
        mistake: |-
          The groups start out alike, but then they differ in location as well as coating. Shelter from the weather could explain any difference in color.
      - text: 'Wax all 40 sculptures, and display 20 chosen at random in one courtyard.'
        mistake: |-
          If every sculpture is waxed, there is no bare bronze for comparison. This plan varies the location rather than the coating being studied.
      - text: 'Wax the sculptures whose buyers ask for it, and let buyers display all 40.'
        mistake: |-
          Buyers who ask for wax may also take better care of their sculptures, so slower discoloring couldn’t be credited to the coating alone.
    rationale: |-
      Testing for a cause takes two groups that differ only in the treatment. Choosing at random which 20 sculptures get wax creates a treated group and an untreated group that start out alike.
      Displaying all 40 in the same place gives both groups the same weather. If the waxed sculptures then discolor clearly less, the wax is the best explanation.

  - id: esc-015
    difficulty: medium
    topic: choose-study-design
    context: true
    stem: |-
      A network of seismograph stations employs 90 analysts, some newly hired and some experienced. The director wants to know whether a new display causes the network’s analysts to identify earthquake signals faster than the current display does. In each of the following designs, two groups of analysts would be timed on the same recordings. Which design would best answer the director’s question?
    choices:
      - text: 'Select 40 analysts at random, and have each pick whichever display he or she prefers.'
        mistake: |-
          Random selection makes the sample representative, but it doesn’t make the two groups alike. Analysts who pick the new display may already be faster.
      - text: 'Select 20 new and 20 experienced analysts at random, and give the first group the new display.'
        mistake: |-
          Each group is randomly selected, but the display is tied to experience. A difference in speed could come from either, and they can’t be separated.
      - text: 'Select the 40 fastest analysts, and give the new display to 20 of them chosen at random.'
        mistake: |-
          Random assignment would reveal the effect on the fastest analysts. The director is asking about the network’s analysts in general, who may respond differently.
      - text: 'Select 40 analysts at random, and give the new display to 20 of them chosen at random.'
        correct: true
    rationale: |-
      The director’s question has two parts. It asks about a cause, which calls for assigning the displays at random. It also asks about the network’s analysts in general, which calls for selecting the participants at random from all 90.
      Every design uses chance somewhere, so check where. Only one uses it both to pick the 40 analysts and to decide who gets the new display.
