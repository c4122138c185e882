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
      - Potters in Iznik supplied tiles and vessels to the Ottoman court.
      - Their wares of about 1500 were painted in cobalt blue on white.
      - Turquoise was added in the 1520s, and sage green and purple by the 1540s.
      - A thick red appeared in the 1550s.
      - Early designs featured tightly coiled, abstract arabesques.
      - By the 1560s, designs commonly featured identifiable tulips and carnations.
      - Istanbul’s Rüstem Pasha Mosque (c. 1563) has Iznik tiles with red tulips.
    stem: |-
      The student wants to make a generalization about how both the colors and the designs of Iznik ceramics changed and to support it with evidence. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Over the course of the 1500s, Iznik ceramics changed in both color and design, coming to feature a greater number of hues and more identifiable subjects.'
        mistake: |-
          Both trends are stated, so the generalization is complete. But no particular color, motif, or object is offered as evidence, which leaves the claim unsupported.
      - text: 'Iznik wares grew more varied in hue and more lifelike: where potters once painted blue arabesques, by the 1560s they were also producing red tulips.'
        correct: true
      - text: 'The colors in Iznik designs multiplied over time: cobalt blue was joined by turquoise in the 1520s, green and purple by the 1540s, and red in the 1550s.'
        mistake: |-
          The word “designs” appears, and the evidence is plentiful. Yet every detail concerns color; the shift in what the potters depicted goes unmentioned.
      - text: 'Early Iznik designs featured arabesques colored cobalt blue, whereas tiles in the Rüstem Pasha Mosque, built around 1563, feature red tulips.'
        mistake: |-
          This contrast would be good evidence about both color and design. It compares early wares with a single building, however, without stating any overall trend.
    rationale: |-
      Three things are required: a broad claim about color, a broad claim about design, and evidence.
      “More varied in hue” covers the growing palette, and “more lifelike” covers the move from abstract coils to real flowers. Blue arabesques and red tulips then illustrate both changes at once. A choice can meet a goal without using its words, so check meanings instead of matching terms.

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
      - In 1858, sewage in the River Thames caused London’s “Great Stink.”
      - The city’s existing sewers ran downhill to the river and emptied in central London.
      - Engineer Joseph Bazalgette built intercepting sewers roughly parallel to the river to catch their flow.
      - These sloped eastward so that gravity would move the sewage to outfalls beyond the city.
      - A continuous slope would have left the lowest sewers too deep to discharge.
      - Steam-powered pumping stations lifted their contents along the route.
    stem: |-
      The student wants to describe Bazalgette’s method of moving sewage, including how he dealt with a limitation of that method. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Bazalgette relied on gravity to move sewage eastward, although a continuous slope would have left the lowest sewers too deep to discharge.'
        mistake: |-
          The method and its limitation are both here. What’s missing is Bazalgette’s response: the sentence raises the problem of depth and never mentions the pumps.
      - text: 'To deal with sewers that emptied in central London, Bazalgette built intercepting sewers that moved their flow by gravity to outfalls beyond the city.'
        mistake: |-
          A problem is dealt with, but it belongs to the old sewers. The goal concerns a limitation of Bazalgette’s own method, namely excessive depth.
      - text: 'Bazalgette’s method of moving sewage, which dealt with the cause of the Great Stink of 1858, involved both intercepting sewers and steam-powered pumping stations.'
        mistake: |-
          Naming the pumps makes this seem complete. It merely lists equipment, however, so readers learn neither that the method had a limitation nor that the pumps answered it.
      - text: 'Bazalgette let waste run downhill through channels leading out of the city, using steam power to raise it where the descent would have taken it too low.'
        correct: true
    rationale: |-
      Separate the method, its weakness, and the fix. Bazalgette moved sewage by gravity; a steady slope would have gone too deep; pumps lifted the flow.
      The sentence about letting waste run downhill covers all three in fresh words. Notice that the notes contain two problems, the original stink and the depth of the new sewers. Always check which problem the goal means.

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
      - A quaking aspen clone (genet) consists of genetically identical stems (ramets) that sprout from shared roots.
      - Individual ramets seldom live beyond 150 years.
      - A genet can persist for millennia by producing new ramets.
      - A ramet’s age is determined by counting its annual growth rings.
      - No original tissue survives to record an old genet’s age.
      - That age must be inferred from the genet’s area or its accumulated mutations.
      - Such inferences depend on uncertain rates of spread or mutation.
    stem: |-
      The student wants to emphasize a difference in how confidently the ages of ramets and genets can be known. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Ramets and genets are known to reach very different ages: the former seldom live beyond 150 years, whereas the latter can persist for millennia.'
        mistake: |-
          This contrasts the ages themselves. The student is interested in how sure anyone can be of those ages, and the sentence treats both as equally well known.
      - text: 'A single aspen stem keeps a yearly record that can be read directly, but dating the whole clone means relying on assumptions about how fast it has changed.'
        correct: true
      - text: 'Whether an old genet’s age is inferred from the area its ramets cover or from its mutations, the result depends on a rate that is uncertain.'
        mistake: |-
          Uncertainty is front and center, but the comparison is between two ways of dating a genet. How reliably a ramet can be dated never comes up.
      - text: 'While a ramet’s age is determined from its annual growth rings, a genet’s age can be determined from either its area or its accumulated mutations.'
        mistake: |-
          The right two things are contrasted, but only by technique. With “determined” used for both, nothing signals that one result is less trustworthy than the other.
    rationale: |-
      Ramets and genets differ in life span, in dating technique, and in how certain the dates are. Only the last difference is wanted.
      A stem is a ramet and a clone is a genet. A record “read directly” conveys confidence, while “relying on assumptions” conveys doubt. When notes offer several contrasts between the same pair, identify the exact one in the goal before reading the choices.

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
    difficulty: hard
    topic: Su Song’s clock tower
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Su Song’s eleventh-century clock tower in Kaifeng, China, was driven by water.
      - Its wheel was held still until a scoop filled, then advanced by one scoop.
      - The tower displayed the positions of stars and sounded the time with bells.
      - Fourteenth-century European tower clocks were driven by falling weights.
      - Their crown wheel was alternately blocked and released by a swinging bar, advancing tooth by tooth.
      - Many rang bells, and some had astronomical dials.
      - No direct link between the designs has been established.
    stem: |-
      The student wants to emphasize a similarity in how Su Song’s clock and the European clocks regulated their motion while acknowledging a difference between them. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Although one was driven by water and the others by weights, Su Song’s clock and many European clocks similarly sounded the time with bells.'
        mistake: |-
          The structure is ideal: a difference conceded, a similarity stressed. But bells are how the clocks announced the time, not how they regulated their motion.
      - text: 'Although both designs had wheels, Su Song’s clock regulated its motion with scoops of water, while the European clocks used a swinging bar.'
        mistake: |-
          This addresses regulation but reverses the emphasis. The shared feature is brushed aside in the “although” clause, and the main clause stresses how the clocks differed.
      - text: 'Whether powered by water, as in Kaifeng, or by weights, as in Europe, the machinery kept time by repeatedly halting a wheel and letting it go.'
        correct: true
      - text: 'Just as the wheel of Su Song’s clock was held still and then advanced, the crown wheel of a European clock was alternately blocked and released.'
        mistake: |-
          This captures the right similarity in the notes’ own words. It presents the clocks as simply alike, however, and the student also wants to acknowledge a difference.
    rationale: |-
      The notes never state the similarity outright. Compare the two descriptions of wheels, and you’ll see that each one stopped and started in small steps.
      “Repeatedly halting a wheel and letting it go” puts that shared principle in the main clause, while the opening concedes the different power sources. Whatever a sentence emphasizes belongs in its main clause; what it merely acknowledges goes in a side clause.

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
      - In ordinary metals, atoms form a crystal lattice, a regularly repeating arrangement.
      - Lattices contain dislocations, defects whose movement lets a metal deform permanently.
      - Metallic glass is an amorphous alloy: it is cooled too quickly for a lattice to form.
      - Having no dislocations, it has an unusually high elastic limit.
      - Elastic limit is the amount a material can be deformed and still recover its shape.
      - Metallic glass is used in some golf clubs and phone hinges.
    stem: |-
      The student wants to introduce metallic glass to an audience unfamiliar with materials science, relating its structure to its behavior. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Because its atoms lack the orderly pattern found in most metals, metallic glass can be flexed unusually far and still spring back.'
        correct: true
      - text: 'Metallic glass, an amorphous alloy, has a structure without dislocations and therefore exhibits an unusually high elastic limit.'
        mistake: |-
          Structure is linked to behavior, and the opening looks like a definition. But “amorphous,” “dislocations,” and “elastic limit” would each need explaining to these readers.
      - text: 'Metallic glass, a material used in some golf clubs, is cooled too quickly for its atoms to form a lattice, or regularly repeating arrangement.'
        mistake: |-
          Newcomers could follow this, and it covers structure. Yet it tells how the material is made and where it’s used without saying how it behaves.
      - text: 'Used in phone hinges, metallic glass has a high elastic limit, meaning that it can be deformed considerably and still recover its shape.'
        mistake: |-
          The behavior is carefully explained for beginners. The arrangement of the atoms is absent, though, so nothing relates that behavior to the material’s structure.
    rationale: |-
      The sentence must describe the structure, connect it to the behavior, and do both in everyday language.
      Atoms that “lack the orderly pattern” convey the missing lattice, “spring back” conveys the high elastic limit, and “because” joins them. Be wary of a phrase that looks like a definition but swaps one technical term for another. Ask whether a newcomer would understand every word.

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
      - *Glossopteris* was a seed plant of the Permian period.
      - Its fossils occur in South America, Africa, India, Australia, and Antarctica.
      - Its seeds are considered unlikely to have survived an ocean crossing.
      - *Mesosaurus* was a small Permian reptile of lakes or inland seas and could not have swum an ocean.
      - Its fossils occur in Brazil and southern Africa.
      - Geologists cite both distributions as evidence that these landmasses were once joined in the supercontinent Gondwana.
    stem: |-
      The student wants to make a generalization about what the distribution of fossils can reveal and support it with evidence about *Glossopteris*. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The distribution of *Glossopteris* fossils, which occur from South America to Australia, reveals that several landmasses were once joined in Gondwana.'
        mistake: |-
          The evidence is right and the conclusion is sweeping, but it concerns one plant and one supercontinent. No principle about fossils in general is stated.
      - text: 'The distribution of fossils can reveal that landmasses were once joined: *Mesosaurus*, which lived in the same period as *Glossopteris*, occurs in both Brazil and Africa.'
        mistake: |-
          The generalization is sound, and *Glossopteris* is named. Look at whose fossils supply the support, though: the evidence is all about the reptile.
      - text: 'When fossils of an organism unable to cross oceans are distributed across several continents, they can reveal that those landmasses were once joined.'
        mistake: |-
          This is a well-made general statement, and it happens to fit *Glossopteris*. Since the plant is never brought in, however, the statement has no support.
      - text: 'Ancient remains can expose vanished geography: lands now oceans apart each preserve *Glossopteris*, whose seeds probably could not have made the trip.'
        correct: true
    rationale: |-
      Look for a claim about fossils as a whole, followed by support drawn from *Glossopteris* in particular.
      “Ancient remains can expose vanished geography” is the general claim. The plant’s presence on lands its seeds couldn’t have reached by sea backs it up, because those lands must once have touched. Remember that a big conclusion about a single case is still not a generalization.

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
