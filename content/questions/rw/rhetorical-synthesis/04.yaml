subskill: Rhetorical Synthesis
questions:
  - id: rhs-076
    difficulty: medium
    topic: brittle star light sensing
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Brittle stars are eyeless marine animals related to sea stars.
      - Their arms carry photoreceptors, or light-detecting cells.
      - One Caribbean brittle star, *Ophiomastix wendtii*, can locate dark shapes during the day.
      - By day, pigment spreads around its photoreceptors, narrowing the angle from which each receives light.
      - At night, the pigment withdraws, and the animal no longer locates the shapes.
      - Biologists think the pigment makes a crude form of vision possible.
    stem: |-
      The student wants to explain how *O. wendtii* may be able to see to an audience already familiar with brittle stars and their anatomy. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The daytime vision of *O. wendtii* is thought to depend on pigment that limits each photoreceptor to light from a narrow range of directions.'
        correct: true
      - text: 'An eyeless marine relative of sea stars, *O. wendtii* may owe its vision to pigment around its photoreceptors, cells that detect light.'
        mistake: |-
          The pigment is credited, but much of the sentence goes to describing brittle stars and defining photoreceptors. These readers know both, and they never learn what the pigment does.
      - text: 'Although *O. wendtii* can locate dark shapes during the day, this Caribbean brittle star seems to lose its crude form of vision at night.'
        mistake: |-
          Skipping the basics suits informed readers. However, the sentence tells when the animal can see and offers nothing about how its vision works.
      - text: 'Like other brittle stars, which are marine animals related to sea stars, *O. wendtii* has no eyes but carries light-detecting cells on its arms.'
        mistake: |-
          Light-detecting cells sound like an explanation, but they are ordinary brittle star anatomy. The audience knows all this already, and the role of pigment is missing.
    rationale: |-
      These readers know what brittle stars and photoreceptors are. What would be new to them is the mechanism: pigment restricts the directions from which light reaches each cell.
      The sentence about daytime vision gives that mechanism and defines nothing. When an audience is already familiar with a subject, look for the choice that skips the introduction and spends its words on the news.

  - id: rhs-077
    difficulty: easy
    topic: multigenerational households
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A multigenerational household includes two or more generations of adult relatives.
      - Sociologist Amara Sithole interviewed the members of sixty such households.
      - She found that older members often help younger ones with daily responsibilities.
      - In the Medrano household, a grandfather walks the children to school while their parents work.
      - The Medrano household has seven members.
      - The family has shared a house since 2016.
    stem: |-
      The student wants to provide a specific example of an older household member helping younger ones. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The seven members of the multigenerational Medrano household have been sharing a house since 2016.'
        mistake: |-
          This names a particular family, so it feels specific. It gives only the household’s size and history, though, and shows no one helping anyone.
      - text: 'The grandfather in the Medrano household assists the working parents by walking their children to school.'
        correct: true
      - text: 'Sithole found that older members of multigenerational households often help younger ones with daily responsibilities.'
        mistake: |-
          This is the general pattern that the student wants to illustrate. An example would have to show a particular person doing a particular task.
      - text: 'For her study, Sithole interviewed sixty households that included two or more generations of adult relatives.'
        mistake: |-
          The number sixty is a precise detail, but it describes how the research was done. No act of helping appears in the sentence.
    rationale: |-
      An example narrows a broad idea down to a single case. Here the broad idea is that older relatives help younger ones, and only one note shows that happening.
      The grandfather who walks the children to school is one older person giving one kind of help. To test an example, ask whether you can picture who is doing what.

  - id: rhs-078
    difficulty: hard
    topic: Iznik tiles
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Potters in Iznik, in present-day Turkey, were painting ceramics in cobalt blue by the 1480s.
      - They added turquoise in the 1520s and red in the 1550s.
      - Once introduced, each color stayed in use into the 1600s.
      - Potters did not use every available color on every piece.
      - A collector owns three undated Iznik dishes.
      - The vine dish is painted in cobalt blue only.
      - The rosette dish has cobalt blue and turquoise.
      - The tulip dish has cobalt blue, turquoise, and red.
    stem: |-
      The student wants to use the dishes to illustrate that a piece’s colors can rule out an early date but not a late one. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Color rules out a date before the 1520s for the rosette dish, and it rules out any date earlier than the 1550s for the later palette of the tulip dish.'
        mistake: |-
          Both examples show color excluding an early date. The other half of the point, that color can’t exclude a late one, gets no illustration.
      - text: 'The tulip dish cannot predate the 1550s, yet the vine dish, which has nothing that a potter of the 1480s could not have used, may be the younger of the two.'
        correct: true
      - text: 'The vine dish could be as early as the 1480s, but the red on the tulip dish was not available until late in the development of Iznik’s colors.'
        mistake: |-
          “Early” and “late” both appear, but each half concerns the earliest possible date of a dish. Nothing tells readers that the plain blue one could also be late.
      - text: 'Because cobalt blue stayed in use from the 1480s into the 1600s, its presence on all three dishes rules out neither an early date nor a late one.'
        mistake: |-
          This shows a color failing to exclude a late date, but it fails to exclude an early one too. The contrast that the student wants has disappeared.
    rationale: |-
      A color can’t appear before it was introduced, so red rules out an early date. But potters kept using old colors and could skip new ones, so a plain blue dish might be from any time.
      “Cannot predate the 1550s” illustrates the first point. That the vine dish “may be the younger” illustrates the second. For a goal shaped “this but not that,” find an illustration of each half.

  - id: rhs-079
    difficulty: easy
    topic: paper wasp face recognition
    passage: |-
      While researching a topic, a student has taken the following notes:
      - *Polistes fuscatus* is a species of paper wasp native to North America.
      - Each wasp has its own pattern of yellow, brown, and black facial markings.
      - The wasps use these markings to recognize one another.
      - Several queens often share a single nest.
      - The queens fight to establish their ranks.
      - Recognizing faces may help them avoid repeating those fights.
    stem: |-
      The student wants to introduce *P. fuscatus* and its recognition ability to an audience unfamiliar with the species. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Several *P. fuscatus* queens often share a single nest, where they fight one another to establish their ranks.'
        mistake: |-
          This detail about nest life assumes that readers know what sort of animal is meant. It also leaves out the ability to recognize faces.
      - text: 'By recognizing one another, *P. fuscatus* queens may be able to avoid repeating their fights over rank.'
        mistake: |-
          Recognition is mentioned, but a newcomer would be left wondering what these queens are. The sentence never says that the species is a wasp.
      - text: 'Native to North America, *P. fuscatus* is a species of paper wasp with yellow, brown, and black markings.'
        mistake: |-
          This identifies the species nicely, but it stops at appearance. The student also wants readers to learn that the wasps recognize one another.
      - text: '*P. fuscatus*, a North American paper wasp, can tell members of its species apart by their facial markings.'
        correct: true
    rationale: |-
      A Latin name means nothing to readers who have never met the species, so the sentence has to say what the animal is as well as what it can do.
      “A North American paper wasp” supplies the identity, and telling individuals apart by their markings is the ability. For an unfamiliar audience, look for a short identifying phrase beside the name.

  - id: rhs-080
    difficulty: medium
    topic: podcast playback speed
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Psychologist Hana Kaneko had volunteers listen to podcasts at normal or double speed and then take a quiz.
      - For some podcasts, faster playback made almost no difference to comprehension.
      - For others, it reduced comprehension considerably.
      - For a travel podcast, average scores were 84% at normal speed and 83% at double speed.
      - For a tax law podcast, they were 78% at normal speed and 55% at double speed.
    stem: |-
      The student wants to give a specific example showing that faster playback can interfere with understanding. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Kaneko’s quizzes revealed that, for some podcasts, faster playback reduced listeners’ comprehension considerably.'
        mistake: |-
          This restates the point in the goal, which makes it feel right. But “some podcasts” identifies no particular case, so it isn’t an example.
      - text: 'At normal speed, listeners averaged 84% on the travel podcast quiz but only 78% on the tax law podcast quiz.'
        mistake: |-
          One score is lower than the other, but both come from normal playback. The gap reflects the two podcasts and reveals nothing about speed.
      - text: 'Volunteers who heard the tax law podcast at double speed went on to earn an average score of 55% on the quiz.'
        mistake: |-
          A score of 55% looks poor, but without the normal-speed score, readers can’t tell whether speed mattered or the quiz was simply difficult.
      - text: 'When the tax law podcast was played at twice its usual rate, the average quiz score fell from 78% to 55%.'
        correct: true
    rationale: |-
      To show that speed interferes with understanding, an example needs one podcast, two speeds, and a drop in scores.
      The fall from 78% to 55% on the tax law quiz has all three. When a goal involves an effect, a lone number rarely demonstrates it. Look for a comparison in which the only thing that changes is the supposed cause.

  - id: rhs-081
    difficulty: hard
    topic: Great Stink of London
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Cholera spreads through drinking water contaminated by sewage.
      - Many officials in mid-1800s London accepted the miasma theory, which blamed the disease on foul odors.
      - In the late 1840s, they had malodorous waste flushed from neighborhoods into the Thames, a major source of drinking water.
      - This probably worsened a cholera epidemic.
      - In 1858, the river’s odor caused the “Great Stink.”
      - Still guided by the theory, officials approved sewers that carried waste, and its odor, far downstream.
      - Once the sewers were complete, London’s cholera epidemics ended.
    stem: |-
      The student wants to explain why two measures that shared a rationale had opposite effects on public health. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Both measures targeted foul odors, but the flushing merely moved the smell to the river, whereas the later sewers carried it far from the city.'
        mistake: |-
          This sounds like a complete explanation, but it explains by smell, just as the mistaken theory did. Moving an odor has no effect on a disease carried in water.
      - text: 'Although they shared a rationale in the miasma theory, the flushing probably worsened an epidemic, whereas the later sewers reduced cholera deaths.'
        mistake: |-
          The shared rationale and the opposite effects are both stated. What’s missing is the reason for the difference, which is what the student set out to explain.
      - text: 'Because cholera spreads through water and not through odors, the two measures rested on the same error, though only one of them did harm.'
        mistake: |-
          The true cause of cholera is here, but it is used to show what the measures had in common. Why one did harm and the other good is left unexplained.
      - text: 'Each project was meant to sweeten the air, but the earlier one happened to steer waste toward Londoners’ cups and the later one happened to steer it away.'
        correct: true
    rationale: |-
      Both measures aimed to remove smells, but smells don’t cause cholera. Their real effects depended on where the sewage went: into the drinking water the first time and away from it the second.
      “Sweeten the air” gives the shared rationale, and “Londoners’ cups” supplies the true cause. When notes include a mistaken theory, make sure that the explanation you choose doesn’t depend on it.

  - id: rhs-082
    difficulty: easy
    topic: Octavia Butler’s notebooks
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Octavia Butler (1947–2006) was an American science fiction writer.
      - Her novels include *Kindred* (1979) and *Parable of the Sower* (1993).
      - Her notebooks are held at the Huntington Library in California.
      - They contain research notes, plot ideas, and messages of encouragement to herself.
      - Her published novels show only the final form of her ideas.
      - The notebooks let scholars trace how those ideas developed.
    stem: |-
      The student wants to emphasize an advantage of studying Butler’s notebooks. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The notebooks of science fiction writer Octavia Butler are held at the Huntington Library in California.'
        mistake: |-
          This tells scholars where to find the notebooks. A location is useful information, but it doesn’t explain what anyone would gain by reading them.
      - text: 'Butler’s notebooks allow scholars to follow the growth of ideas that her novels present only in finished form.'
        correct: true
      - text: 'Scholars studying Butler’s ideas can find them in their final form in novels such as *Parable of the Sower*.'
        mistake: |-
          Scholars and their studies are mentioned, but the sources here are the published novels. The goal asks about a benefit of the notebooks.
      - text: 'Butler, an American writer who kept notebooks, published the novel *Kindred* in 1979.'
        mistake: |-
          The notebooks come up only in passing, as a fact about Butler’s life. Nothing suggests why they would be worth a scholar’s attention.
    rationale: |-
      An advantage is something one option gives you that another doesn’t. The last two notes set this up: the novels show finished ideas, while the notebooks show how the ideas developed.
      The sentence about following the growth of Butler’s ideas states that benefit directly. Turn a goal like this into a question, such as “Why read the notebooks?”, and pick the choice that answers it.

  - id: rhs-083
    difficulty: hard
    topic: quaking aspen clones
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A quaking aspen clone (genet) consists of stems (ramets) that sprout from shared, outward-spreading roots.
      - Growth rings reveal a ramet’s age, but genets long outlive their ramets.
      - The size-based method estimates a genet’s age by dividing its current radius by an assumed rate of spread.
      - Prolonged drought can hold a genet’s spread below the assumed rate.
      - Encroaching conifers can kill a genet’s outermost ramets and roots.
      - Adjacent genets that look alike can be mistakenly mapped as one.
    stem: |-
      The student wants to explain how the size-based method could underestimate a genet’s age even when the assumed rate is correct. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'A genet held back by centuries of drought will have a small radius for its age and so will be judged younger than it really is.'
        mistake: |-
          This does produce an underestimate. But drought does so by slowing the spread below the assumed rate, and the goal specifies that the rate is correct.
      - text: 'A clone that has lost its fringes to other trees will be credited with only the years needed to cover the ground it still holds.'
        correct: true
      - text: 'Even when the assumed rate is correct, the method will misjudge a genet’s age if a similar neighbor is included in the measurement of its size.'
        mistake: |-
          The rate is right and the estimate is wrong, but in which direction? Adding a neighbor enlarges the radius, making the genet seem older than it is.
      - text: 'Since a genet outlives its ramets, even a correct count of the rings in its oldest stem can greatly underestimate the age of the whole.'
        mistake: |-
          Here is an underestimate that survives correct measurement, but it comes from counting rings. The student is writing about the method based on size.
    rationale: |-
      The estimate is radius divided by rate. If the rate is correct, the result can be too low only when the radius is too small for the time spent growing.
      Conifers cause that by killing the outer edge, so a clone that has “lost its fringes” gets too few years. With several sources of error, work out which input each one affects and in which direction.

  - id: rhs-084
    difficulty: medium
    topic: Bagan temple endowments
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Bagan was a kingdom in what is now Myanmar that flourished from the eleventh to the thirteenth century.
      - Its rulers and nobles built thousands of Buddhist monuments.
      - They supported temples with endowments, or permanent gifts of land and labor.
      - Endowed land was exempt from royal taxes.
      - The amount of endowed land grew over time.
      - Some historians argue that the resulting loss of revenue weakened the monarchy.
    stem: |-
      The student wants to present the historians’ argument to an audience already familiar with Bagan and its system of endowments. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'As endowments multiplied, some historians contend, they drained Bagan’s kings of income and thus of strength.'
        correct: true
      - text: 'Some historians argue that endowments, or permanent gifts of land and labor, weakened Bagan, a kingdom in what is now Myanmar.'
        mistake: |-
          Part of the argument is here, but it is crowded by two definitions these readers don’t need, and the central step, lost revenue, is dropped.
      - text: 'Bagan’s rulers and nobles supported temples with endowments, and the amount of tax-exempt land grew over time.'
        mistake: |-
          These are the facts on which the historians build, and the audience probably knows them. The conclusion about a weakened monarchy is never drawn.
      - text: 'Historians have studied Bagan, a kingdom that flourished from the eleventh to the thirteenth century, and its temple endowments.'
        mistake: |-
          Mentioning historians isn’t the same as reporting what they argue. This names their subject and supplies dates that an informed audience would already have.
    rationale: |-
      The argument is a short chain: more endowed land meant less tax revenue, which meant a weaker monarchy. Readers who know Bagan need that chain and no background.
      Draining the kings “of income and thus of strength” sums it up without pausing to define anything. Treat a description of the audience as a real requirement, since it tells you which notes to leave out.

  - id: rhs-085
    difficulty: hard
    topic: lunar lava tubes
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Lava tubes are tunnels left when lava drains from beneath a hardened crust.
      - Those on Earth are rarely more than 30 meters wide.
      - Geophysicist Ilze Ozols simulated lunar tubes, varying their width and roof thickness.
      - She expected thicker roofs to be more stable at every width.
      - In 300-meter-wide tubes, stability rose steadily with roof thickness.
      - In 3,000-meter-wide tubes, it rose up to a point and then fell as the roof’s weight increased.
      - Her simulations assumed unfractured rock.
    stem: |-
      The student wants to present the finding that departed from Ozols’s expectation, specifying the circumstances in which it occurred. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Contrary to her expectation, Ozols found that in certain circumstances the stability of a simulated lunar lava tube fell as its roof became thicker.'
        mistake: |-
          This reports the surprising result and even echoes the goal. But “certain circumstances” specifies nothing: readers aren’t told that the tubes were the very wide ones.
      - text: 'In Ozols’s simulations, adding rock overhead eventually began to undermine tunnels that spanned 3,000 meters.'
        correct: true
      - text: 'Ozols found that when simulated lunar tubes were 300 meters wide, ten times the usual limit on Earth, stability rose steadily with roof thickness.'
        mistake: |-
          The circumstances are exact, and the size may sound surprising. Yet stability rising with thickness is just what Ozols predicted, so this is the wrong finding.
      - text: 'Ozols expected that thicker roofs would be more stable even in 3,000-meter-wide tubes, though her simulations assumed unfractured rock.'
        mistake: |-
          The relevant width appears, and “though” hints at a twist. What follows is an assumption built into the model, however, and no result is reported.
    rationale: |-
      First work out which result was unexpected. Ozols predicted that thicker roofs would always help, so the surprise is that, past a point, they hurt the 3,000-meter tubes.
      “Adding rock overhead” means thickening the roof, “eventually began to undermine” gives the reversal, and the span gives the circumstances. The goal asks you to present that finding; the sentence needn’t announce that it was a surprise.

  - id: rhs-086
    difficulty: easy
    topic: Mongolian herder mobility
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Many Mongolian herders move their livestock to new pastures several times a year.
      - Geographer Aigul Sadykova wanted to learn whether owning a truck affects how far herders move.
      - She gave GPS devices to forty herding families.
      - Half of the families owned trucks.
      - The devices recorded each family’s location for two years.
      - Families with trucks moved farther, on average, than families without them.
    stem: |-
      The student wants to present the aim of Sadykova’s study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Sadykova used GPS devices to record the locations of forty Mongolian herding families for two years.'
        mistake: |-
          This describes how Sadykova collected her data. It leaves readers to guess what question she hoped all those recorded locations would answer.
      - text: 'In Sadykova’s study, families with trucks moved farther, on average, than families without them.'
        mistake: |-
          This is what Sadykova discovered at the end of the study. An aim is what a researcher hopes to learn before any results are in.
      - text: 'Sadykova set out to determine whether truck ownership influences the distances Mongolian herders travel.'
        correct: true
      - text: 'Like half of the families in Sadykova’s study, some of the Mongolian herders who move their livestock own trucks.'
        mistake: |-
          Trucks are central to the research, but this only reports that some herders have them. It doesn’t say what Sadykova was trying to find out.
    rationale: |-
      A study’s aim is the question it was designed to answer. The note beginning “Geographer Aigul Sadykova wanted to learn” states that question: does owning a truck affect how far herders move?
      “Set out to determine” presents the same purpose. As you read research notes, label each one as background, aim, method, or result, and then choose the kind that the goal names.

  - id: rhs-087
    difficulty: medium
    topic: Surtsey colonization
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The island of Surtsey emerged off Iceland in a volcanic eruption that began in 1963.
      - The eruption ended in 1967.
      - The first flowering plant, sea rocket, was found there in 1965.
      - For about two decades afterward, vegetation remained sparse on the nutrient-poor ground.
      - Gulls established a dense breeding colony in the mid-1980s.
      - Their droppings fertilized the soil, and plants spread rapidly.
      - About sixty flowering plant species had been recorded by the mid-2000s.
    stem: |-
      The student wants to emphasize how long plant life struggled on Surtsey after first appearing there. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Just two years after Surtsey emerged, and while the eruption was still going on, sea rocket was found growing there.'
        mistake: |-
          Two years is a length of time, but it measures the wait before the first plant appeared. The goal concerns the period after that.
      - text: 'Although sea rocket had reached Surtsey by 1965, some twenty years passed before the island’s thin vegetation began to thrive.'
        correct: true
      - text: 'After first appearing on Surtsey, plants struggled on the nutrient-poor ground until droppings from a gull colony fertilized the soil.'
        mistake: |-
          This explains why plants struggled and what ended the struggle. With no dates or span of years, it can’t show how long that took.
      - text: 'Over the four decades following the discovery of sea rocket in 1965, about sixty flowering plant species were recorded on Surtsey.'
        mistake: |-
          Four decades covers the lean years and the rapid spread together. The sentence stresses how many species arrived and gives no hint of a struggle.
    rationale: |-
      The notes contain several stretches of time, so find the one the goal describes. It starts with the first plant in 1965 and ends when the gulls enrich the soil in the mid-1980s.
      “Some twenty years passed” measures exactly that stretch, and “thin vegetation” conveys the struggle. For a duration goal, confirm both the starting point and the ending point.

  - id: rhs-088
    difficulty: medium
    topic: Su Song’s clock tower
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A clock needs a drive (a source of motion) and a regulator (something that sets the motion’s pace).
      - In Su Song’s eleventh-century clock tower in Kaifeng, China, the weight of water in scoops turned a wheel.
      - The wheel paused until a steady stream had filled each scoop.
      - The tower displayed star positions and sounded the time.
      - In fourteenth-century European tower clocks, a falling weight turned a wheel.
      - The wheel was alternately blocked and released by a swinging bar.
      - Many of these clocks only sounded the time.
    stem: |-
      The student wants to emphasize that two functions performed by one element in one design were divided between two elements in the other. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Su Song’s tower performed two functions, displaying the stars and sounding the time, whereas many European clocks performed just one of the two.'
        mistake: |-
          Two functions are combined in Kaifeng, but in Europe one of them is simply dropped. The goal needs both to be performed there, by separate parts.
      - text: 'In the European design, one element, a swinging bar, both blocked and released the wheel, while a second element, a falling weight, turned it.'
        mistake: |-
          One element does two things, and two elements share the work. All of this happens inside the European clock, though, so no second design is compared.
      - text: 'In Kaifeng, what pushed the wheel also determined how often it moved, but in Europe, a weight did the pushing and left the timing to a bar.'
        correct: true
      - text: 'Whereas the European design divided the work of drive and regulator between a weight and a bar, Su Song’s design used a single element, water, as its drive.'
        mistake: |-
          The European half is exactly right, and “a single element” seems to finish the job. But water is given only one function; its role in setting the pace is missing.
    rationale: |-
      The two functions are driving and regulating, and you must work out what did each. Su Song’s water turned the wheel, and its filling of the scoops set the pace. European clocks gave the first job to a weight and the second to a bar.
      Only the sentence about pushing and timing assigns both jobs in both designs. Sketching a two-by-two grid helps with comparisons like this.

  - id: rhs-089
    difficulty: medium
    topic: autochrome color
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The autochrome was a color photography process first sold in 1907.
      - An autochrome plate is coated with microscopic starch grains dyed orange-red, green, and blue-violet.
      - The eye blends light from these grains into a full range of colors.
      - An autochrome image is fixed permanently on glass.
      - A phone screen contains tiny red, green, and blue elements whose light the eye blends.
      - Its image can change many times a second.
    stem: |-
      The student wants to emphasize a similarity in how autochromes and phone screens produce a range of colors. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'An autochrome anticipates the phone screen in relying on the eye to merge minute specks of just three hues into many.'
        correct: true
      - text: 'Autochromes and phone screens both display color images, though only a screen’s image can change many times a second.'
        mistake: |-
          “Both” signals a similarity, but saying that each displays color doesn’t explain how the color is made. The sentence then turns to a difference.
      - text: 'Autochromes produce color with dyed grains of starch, while phone screens use red, green, and blue elements.'
        mistake: |-
          Color production is the right subject, but “while” sets the two technologies against each other. Their common principle, blending by the eye, is left out.
      - text: 'Like other autochromes, those sold in 1907 produced a full range of colors from grains dyed orange-red, green, and blue-violet.'
        mistake: |-
          “Like” introduces a comparison, and the process is described correctly. However, autochromes are being compared with one another, and phone screens never appear.
    rationale: |-
      The materials differ, but the principle is the same: each technology offers tiny points in three colors, and the eye blends them.
      Saying that the autochrome “anticipates” the phone screen means that it used the same idea earlier, and the rest of the sentence names that idea. A similarity can be expressed without “both” or “like,” so judge by what the sentence actually claims.

  - id: rhs-090
    difficulty: easy
    topic: night market vendors
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Night markets are popular places to eat and shop in Taiwan.
      - Anthropologist Linh Bui interviewed two types of night market vendors.
      - Fixed vendors rent the same stall in one market all year.
      - Traveling vendors move among several markets each week.
      - Both types commonly sell snacks and drinks.
      - Both types often rely on relatives for help.
      - Most of the vendors Bui interviewed work until about midnight.
    stem: |-
      The student wants to emphasize a difference between the two types of vendors. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Fixed vendors commonly sell snacks and drinks with the help of relatives, as do traveling vendors.'
        mistake: |-
          The two types are named, but “as do” says that they behave alike. This sentence emphasizes common ground instead of a difference.
      - text: 'Bui interviewed two types of vendors in Taiwan’s night markets: fixed vendors and traveling vendors.'
        mistake: |-
          Announcing two types suggests that a difference exists, but the sentence only lists their names and never describes what sets them apart.
      - text: 'Traveling vendors, who often rely on their relatives for help, move among several night markets each week.'
        mistake: |-
          This describes traveling vendors alone. A difference has two sides, and readers are told nothing here about how fixed vendors work.
      - text: 'Fixed vendors stay in one market all year, whereas traveling vendors work at several each week.'
        correct: true
    rationale: |-
      Two notes begin with “both,” so they describe similarities and can be set aside. The difference lies in where the vendors work: at one market or at several.
      The sentence built around “whereas” puts those facts side by side. A good contrast names both groups and compares them on the same feature, which in this case is location.

  - id: rhs-091
    difficulty: hard
    topic: cleaner wrasse clients
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Cleaner wrasses eat parasites off other reef fish, called clients.
      - Resident clients have small territories containing only one cleaning station.
      - Visitor clients range widely and can choose among stations.
      - Biologist Sela Fonua timed encounters at a single station.
      - Residents waited an average of 40 seconds for service; visitors waited 5 seconds.
      - Once begun, cleaning lasted an average of 12 seconds for residents and 35 seconds for visitors.
      - Visitors that were not served promptly usually left.
    stem: |-
      The student wants to emphasize how the duration of the cleaning itself varied with clients’ access to alternatives. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The wrasses Fonua observed spent nearly three times as long on fish that could go elsewhere as on fish that could not.'
        correct: true
      - text: 'Clients with access to other cleaning stations were served after just 5 seconds, on average, compared with 40 seconds for clients with no alternative.'
        mistake: |-
          Access to alternatives is clear, and two times are compared. These figures measure the wait before service, though, not the length of the cleaning.
      - text: 'The duration of cleaning varied with the type of client, averaging 35 seconds for visitors but only 12 seconds for residents.'
        mistake: |-
          These are the right numbers. But “visitors” and “residents” are unexplained labels, so nothing tells readers that one group had alternatives and the other didn’t.
      - text: 'Visitors, which can choose among stations, received cleanings that lasted an average of 35 seconds and usually left if not served promptly.'
        mistake: |-
          This links a cleaning time to having choices, but for one group only. Without the residents’ time, the sentence can’t show that duration varied.
    rationale: |-
      You need the cleaning times, not the waiting times, and they must be tied to whether a fish has other options.
      Thirty-five seconds is nearly three times twelve, and “fish that could go elsewhere” describes the visitors by the very trait the goal names. A sentence may convert figures into a ratio and labels into descriptions, so translate it back before you rule it out.

  - id: rhs-092
    difficulty: easy
    topic: railroad time zones
    passage: |-
      While researching a topic, a student has taken the following notes:
      - US towns once set their clocks by the local position of the sun.
      - In 1883, the railroads adopted a system of standard time zones.
      - Historian Owen Bramley wondered how quickly towns followed the railroads’ lead.
      - He examined the council records of thirty small towns.
      - He discovered that towns with train stations switched to standard time sooner than towns without them.
      - Congress made time zones official in 1918.
    stem: |-
      The student wants to present the finding of Bramley’s study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Bramley wanted to know how quickly US towns followed the railroads in adopting standard time.'
        mistake: |-
          This is the question that started Bramley’s research. A finding is the answer to such a question, and no answer is given.
      - text: 'The railroads adopted standard time zones in 1883, but Congress did not make them official until 1918.'
        mistake: |-
          These dates are historical background that was known before Bramley began. They aren’t something he learned from the records of the thirty towns.
      - text: 'To study the switch to standard time, Bramley examined the council records of thirty small towns.'
        mistake: |-
          This explains where Bramley looked for evidence. It describes his method and stops before telling readers what the council records revealed.
      - text: 'Bramley’s research showed that towns served by train stations were quicker than others to adopt standard time.'
        correct: true
    rationale: |-
      A finding is what a researcher learned from the evidence. The verb “discovered” points you to it: towns with stations changed their clocks sooner than towns without them.
      The sentence beginning “Bramley’s research showed” reports that result. Verbs are useful guides in these questions, since “wondered” introduces a question, “examined” introduces a method, and “discovered” or “showed” introduces a finding.

  - id: rhs-093
    difficulty: medium
    topic: Andean panpipe interlocking
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The siku is a panpipe played in the Andes of Peru and Bolivia.
      - It traditionally comes in two halves, the *ira* and the *arka*, each held by a different player.
      - The notes of the scale alternate between the halves.
      - Partners must interlock, or trade notes, to produce a melody.
      - Skilled partners let each note slightly overlap the next.
      - The overlap prevents gaps, making two players sound like one.
    stem: |-
      The student wants to explain what makes a siku performance sound seamless to an audience already familiar with the instrument and with interlocking. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Players of the siku, a two-part Andean panpipe, can sound like one person when they skillfully interlock, or trade notes.'
        mistake: |-
          The seamless effect is mentioned, but its cause, overlapping, is not. The sentence instead defines the instrument and the technique for people who already know them.
      - text: 'Because the notes of the scale alternate between the *ira* and the *arka*, partners must interlock to produce a melody.'
        mistake: |-
          The undefined terms suit knowledgeable readers. However, this explains why interlocking is necessary at all, not what makes some interlocking sound especially smooth.
      - text: 'When the *ira* and *arka* players each hold a note until just after the other has begun, the melody flows without a break.'
        correct: true
      - text: 'In a skilled siku performance, the player holding the *ira* and the player holding the *arka* sound like a single musician.'
        mistake: |-
          This is pitched at the right audience, but it only describes the seamless sound. Readers still don’t know what the players do to achieve it.
    rationale: |-
      The audience already knows that two players trade notes. The extra ingredient that makes the result seamless is the slight overlap between those notes.
      Holding a note “until just after the other has begun” describes that overlap, and the sentence uses *ira* and *arka* without explanation, as it can for these readers. If a goal asks what makes something happen, the answer must supply a cause.

  - id: rhs-094
    difficulty: hard
    topic: metallic glass
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Ordinary metals are crystalline and contain two kinds of defects: dislocations and grain boundaries.
      - The movement of dislocations lets a metal deform permanently under modest stress.
      - It also relieves stress at the tips of cracks, preventing sudden fracture.
      - Grain boundaries are sites where corrosion often begins.
      - Metallic glass is noncrystalline and has neither kind of defect.
      - It is made by cooling molten metal extremely quickly.
      - Thick pieces are difficult to cool quickly enough.
    stem: |-
      The student wants to trace both an advantage and a disadvantage of metallic glass to the absence of the same kind of defect. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'If metallic glass had them, the very flaws that would make it easier to bend out of shape would also make it less apt to snap in two without warning.'
        correct: true
      - text: 'The absence of defects is a mixed blessing for metallic glass, which offers corrosion few places to begin but has little means of relieving stress at a crack.'
        mistake: |-
          An advantage and a disadvantage are both blamed on missing defects, but on different kinds. Corrosion involves grain boundaries, while relief at cracks involves dislocations.
      - text: 'The same rapid cooling that leaves metallic glass free of grain boundaries, and thus resistant to corrosion, makes thick pieces hard to produce.'
        mistake: |-
          Both effects share a cause, but that cause is the cooling. The limit on thickness doesn’t result from the absence of grain boundaries or any other defect.
      - text: 'Lacking dislocations, metallic glass cannot readily deform permanently, although that same absence does allow it to keep its shape under modest stress.'
        mistake: |-
          “Cannot” and “although” make this sound like a trade-off. Yet not deforming permanently and keeping its shape are one property described twice, so no separate drawback appears.
    rationale: |-
      The notes say what defects do in ordinary metals, so reverse each effect for metallic glass. Without dislocations it resists permanent bending, an advantage, but can fracture suddenly, a disadvantage. Lacking grain boundaries brings only a benefit.
      The sentence about “the very flaws” ties both dislocation effects to one absence by imagining the flaws restored. When a choice doesn’t name a cause, identify it from the effects.

  - id: rhs-095
    difficulty: easy
    topic: overimitation in preschoolers
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Overimitation is the copying of actions that are not needed to reach a goal.
      - It is common among preschool children.
      - Psychologist Nadia Qureshi showed preschoolers how to get a toy out of a clear box.
      - She tapped the lid with a feather and then opened the door.
      - The tapping had no effect on the door.
      - Most of the children also tapped the lid before opening the door.
    stem: |-
      The student wants to give a specific example of children overimitating. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Overimitation, the copying of actions that are not needed to reach a goal, is common among preschool children.'
        mistake: |-
          This defines the behavior and says who tends to show it. A definition covers every case, while an example describes a particular one.
      - text: 'Qureshi showed a group of preschoolers how to get a toy out of a clear box by opening its door.'
        mistake: |-
          The scene is specific, but the only person acting in it is the psychologist. The children aren’t shown copying anything, necessary or not.
      - text: 'After watching Qureshi needlessly tap a box with a feather before opening it, most preschoolers did the same.'
        correct: true
      - text: 'In Qureshi’s demonstration, tapping the lid of the box with a feather had no effect on the box’s door.'
        mistake: |-
          This establishes that the tapping was unnecessary, which is half the story. It becomes overimitation only when the children repeat that useless step.
    rationale: |-
      By the definition in the first note, overimitation has two ingredients: an unnecessary action and someone who copies it.
      Tapping the box with a feather is the unnecessary action, and “most preschoolers did the same” supplies the copying. When you need an example of a term, hold each choice up to the term’s definition and make sure that every part is present.

  - id: rhs-096
    difficulty: hard
    topic: Glossopteris distribution
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The Permian plant *Glossopteris* grew in cool-temperate climates.
      - Its seeds are considered unlikely to have survived ocean crossings.
      - Its fossils occur from tropical India to Antarctica, as well as in Africa, Australia, and South America.
      - The land-bridge hypothesis held that the continents have never moved but were once linked by land that later sank.
      - The drift hypothesis held that they were once clustered in the far south and later moved apart.
      - Seafloor surveys have found no sunken bridges spanning the oceans.
    stem: |-
      The student wants to use evidence about *Glossopteris* to show that one hypothesis explains more than the other does. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The drift hypothesis explains how *Glossopteris*, whose seeds were unlikely to survive at sea, came to grow on continents that are now oceans apart.'
        mistake: |-
          This is the famous argument, but land bridges would have let the plant spread just as well. Evidence that both hypotheses explain can’t put one ahead.
      - text: 'Either hypothesis could explain how *Glossopteris* spread, but only drift explains why surveys have found no sunken bridges spanning the oceans.'
        mistake: |-
          Drift does come out ahead, and the plant is mentioned. The evidence that decides the matter, however, comes from the seafloor and not from *Glossopteris*.
      - text: 'Whereas one hypothesis has *Glossopteris* reaching India and Antarctica over land that later sank, the other explains its spread without any such land.'
        mistake: |-
          The two explanations are contrasted, and one sounds simpler. But each accounts for the same fact, the plant’s spread, so neither is shown to explain more.
      - text: 'Lost causeways might have brought *Glossopteris* to both India and Antarctica, but only moving continents could have given it similar weather in each.'
        correct: true
    rationale: |-
      Both hypotheses give the plant a dry route, so its spread favors neither. Look at climate instead. *Glossopteris* needed cool-temperate conditions, yet its fossils lie both in the tropics and in Antarctica.
      Bridges between fixed continents can’t account for that, but lands once clustered in the south can. The sentence about “similar weather” makes this point. To rank two explanations, find the fact that only one of them handles.

  - id: rhs-097
    difficulty: medium
    topic: carillon playing
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A carillon is a set of tuned bells played from a keyboard of wooden batons.
      - Its bells have no dampers, so low notes ring on and can blur later ones.
      - Players often strike low notes softly to keep melodies clear.
      - Musicologist Elise Gagnon wondered whether players adjust this habit to each carillon or play the same way everywhere.
      - She measured the force used by twelve players on three carillons.
      - Players struck most softly where the bells rang longest.
    stem: |-
      The student wants to present the aim of Gagnon’s research. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Aiming to keep their melodies clear, carillon players like those in Gagnon’s research often strike low notes softly.'
        mistake: |-
          An aim is stated, but it belongs to the musicians. The student wants the purpose of the research, which is a different person’s goal.
      - text: 'Gagnon determined that carillon players adjust their habits, striking most softly where the bells ring longest.'
        mistake: |-
          This addresses Gagnon’s question by giving its answer. What she determined is the study’s outcome, as opposed to what she set out to learn.
      - text: 'At issue in Gagnon’s study was whether carillon players tailor their touch to the particular instrument before them.'
        correct: true
      - text: 'In order to measure the force of their strikes, Gagnon had twelve players perform on three different carillons.'
        mistake: |-
          “In order to” sounds like a statement of purpose, but measuring force was only her procedure. The question behind those measurements goes unstated.
    rationale: |-
      Gagnon wanted to know whether players change how hard they strike from one carillon to another.
      “At issue” introduces the question under investigation, and “tailor their touch” restates that adjustment. Purpose phrases such as “aiming to” and “in order to” can be attached to anything, so check whose purpose is being described and whether it is the reason for the whole study.

  - id: rhs-098
    difficulty: hard
    topic: random number generation
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Hardware random number generators convert physical noise into bits (0s and 1s).
      - A generator may be biased, producing one value more often than the other.
      - In 1951, mathematician John von Neumann described a correction.
      - Bits are read in pairs: 00 and 11 are discarded, 01 becomes 0, and 10 becomes 1.
      - If the bits are independent and the bias is constant, 01 and 10 are equally probable.
      - The size of the bias need not be known.
      - On average, at least three-quarters of the bits are lost.
    stem: |-
      The student wants to describe the procedure used in von Neumann’s correction and indicate why it works. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Von Neumann’s approach keeps just the first digit of each mismatched pair, exploiting the fact that even a lopsided source yields either order equally often.'
        correct: true
      - text: 'Von Neumann’s correction works by reading bits in pairs and discarding 00 and 11, which is why at least three-quarters of the bits are lost on average.'
        mistake: |-
          “Works by” and “which is why” echo the goal, but the thing being explained is the waste. Why the remaining bits are unbiased is never indicated.
      - text: 'Because it works even when the size of a generator’s bias is unknown, von Neumann’s procedure can correct any constant bias in independent bits.'
        mistake: |-
          This offers a reason that the procedure is widely useful. It doesn’t describe a single step of the procedure or say what makes the results fair.
      - text: 'To correct a generator that produces one value more often than the other, von Neumann’s procedure discards 00 and 11 and turns 01 into 0 and 10 into 1.'
        mistake: |-
          The steps are complete, and the opening says why someone would use them. That is their purpose, though, not the reason that they succeed.
    rationale: |-
      The procedure throws out matching pairs and turns 01 into 0 and 10 into 1, which amounts to keeping the first digit of each mismatched pair. It works because those two pairs are equally likely.
      The sentence about “a lopsided source,” meaning a biased generator, includes both points. Keep “why it works” distinct from “why it’s used” and “what it costs.”

  - id: rhs-099
    difficulty: easy
    topic: Aksumite coinage
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Aksum was an ancient kingdom in what is now Ethiopia and Eritrea.
      - It began making its own coins in the late third century CE.
      - The coins were made of gold, silver, or copper alloy.
      - The local language was Ge’ez, but the gold coins were usually inscribed in Greek.
      - Greek was widely understood by merchants around the Red Sea.
      - Using Greek made the coins easier for foreign traders to accept.
    stem: |-
      The student wants to emphasize an advantage of using Greek on Aksum’s gold coins. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Although the local language of Aksum was Ge’ez, the kingdom’s gold coins were usually inscribed in Greek.'
        mistake: |-
          This points out that Greek was a surprising choice of language. It doesn’t go on to say what good that choice did.
      - text: 'In the late third century CE, Aksum began making its own coins out of gold, silver, and copper alloy.'
        mistake: |-
          Having its own coins may have benefited Aksum, but this sentence is about dates and metals. The Greek inscriptions aren’t mentioned at all.
      - text: 'Inscribed in widely understood Greek, Aksum’s gold coins were easier for foreign traders to accept.'
        correct: true
      - text: 'Gold coins with Greek inscriptions were made in Aksum, an ancient kingdom in what is now Ethiopia and Eritrea.'
        mistake: |-
          The gold coins and the Greek are both here, but the sentence focuses on where the coins came from and names no benefit.
    rationale: |-
      The goal asks what Aksum gained by putting Greek on its coins. According to the final two notes, many merchants could read Greek, so traders from abroad accepted the coins more readily.
      Only the sentence about foreign traders includes that payoff. Several choices may mention the right feature, but an advantage also needs the good result that the feature brings.

  - id: rhs-100
    difficulty: medium
    topic: phone notification interruptions
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Resumption lag is the time a person needs to get back into a task after an interruption.
      - Cognitive scientist Tomas Farkas measured it in students who were proofreading essays.
      - The students received phone notifications at different moments.
      - Notifications that arrived mid-paragraph produced an average resumption lag of 19 seconds.
      - Those that arrived between paragraphs produced an average lag of 8 seconds.
      - Farkas concluded that an interruption’s timing affects resumption lag.
    stem: |-
      The student wants to present Farkas’s conclusion to an audience unfamiliar with the concept of resumption lag. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Farkas, a cognitive scientist who studied phone notifications, concluded that an interruption’s timing affects resumption lag.'
        mistake: |-
          The conclusion is accurate, and there is some background, but the background concerns Farkas. The one term that readers don’t know is left undefined.
      - text: 'According to Farkas, how long it takes people to refocus on their work depends partly on when they are interrupted.'
        correct: true
      - text: 'Farkas used phone notifications to study resumption lag, the time a person needs to get back into an interrupted task.'
        mistake: |-
          Newcomers get a clear definition here. They learn only what Farkas studied, however, and not what he concluded about the timing of interruptions.
      - text: 'Farkas found that resumption lag averaged 19 seconds after mid-paragraph notifications but 8 seconds after those between paragraphs.'
        mistake: |-
          These numbers are the evidence for the conclusion. Readers who have never heard of resumption lag wouldn’t know what the seconds are measuring.
    rationale: |-
      Farkas concluded that timing affects resumption lag, but that phrase would puzzle this audience.
      “How long it takes people to refocus” replaces the term with its meaning, and “when they are interrupted” covers timing. There are two good ways to handle jargon for new readers, defining it or avoiding it, and either one works as long as the main point still gets made.
