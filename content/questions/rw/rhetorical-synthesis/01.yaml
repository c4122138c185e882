subskill: Rhetorical Synthesis
questions:
  - id: rhs-001
    difficulty: easy
    topic: repair cafés
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Repair cafés are free events where volunteers help people fix broken belongings.
      - The first one was held in Amsterdam in 2009.
      - Chanda Tembo organizes a repair café at her town’s library.
      - It takes place on the first Saturday of each month.
      - Each session lasts four hours.
      - Lamps and toasters are the items brought in most often.
    stem: |-
      The student wants to indicate how long a session of Tembo’s repair café lasts. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Tembo’s repair café is held at the library on the first Saturday of each month.'
        mistake: |-
          A monthly schedule is information about time, but it tells you how often the café meets. The length of a session is missing.
      - text: 'Repair cafés like the one that Tembo organizes have been held since 2009.'
        mistake: |-
          This shows how long repair cafés have existed in general. The student wants the length of a single session at the library.
      - text: 'At Tembo’s repair café, volunteers help fix belongings for four hours at a time.'
        correct: true
      - text: 'During a session of Tembo’s repair café, volunteers often help fix lamps and toasters.'
        mistake: |-
          The phrase “during a session” echoes the goal, but the sentence goes on to say what gets repaired and gives no length of time.
    rationale: |-
      “How long” asks for an amount of time from start to finish. The notes give one for a session: four hours.
      Only the sentence with “four hours at a time” includes it. Read the goal before the notes, and you will know which single fact to hunt for among all the dates and schedules.

  - id: rhs-002
    difficulty: medium
    topic: Brazil nut effect
    passage: |-
      While researching a topic, a student has taken the following notes:
      - When a mixture of particles is shaken, the largest often rise to the top.
      - This is known as the Brazil nut effect.
      - Physicist Neema Mushi wanted to know whether a large particle’s shape affects how fast it rises.
      - She buried plastic spheres and rods of equal volume in jars of sand.
      - She vibrated the jars and timed each object’s rise to the surface.
      - The rods surfaced sooner than the spheres.
    stem: |-
      The student wants to describe the method Mushi used in her study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Mushi studied the Brazil nut effect in order to learn whether the shape of a large particle affects how fast it rises.'
        mistake: |-
          “In order to learn” introduces her purpose. You find out what she wanted to know but nothing about how she tested it.
      - text: 'Mushi timed how long differently shaped objects took to emerge from vibrating jars of sand.'
        correct: true
      - text: 'In Mushi’s experiment, plastic rods reached the surface sooner than plastic spheres of the same volume did.'
        mistake: |-
          The rods and spheres come from her setup, but the sentence reports which ones won. That is her result, with the procedure left out.
      - text: 'Shaking a mixture often brings its largest particles to the top, an effect that Mushi has investigated.'
        mistake: |-
          Shaking sounds like a procedure, but this describes the effect in general. It never says what Mushi herself did or measured.
    rationale: |-
      A method is what the researcher did to get an answer. Mushi put objects of different shapes in sand, vibrated the jars, and timed the objects’ rise.
      The sentence about timing the objects sums up those steps. Notes on a study usually sort into background, aim, method, and result, so label them before you choose.

  - id: rhs-003
    difficulty: hard
    topic: shape-memory alloys
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The alloy nitinol is in its martensite phase below a transition temperature and in its austenite phase above it.
      - Deformed martensite recovers its shape only when heated into austenite (the shape-memory effect).
      - Deformed austenite recovers its shape as soon as the force is removed (superelasticity).
      - An engineer made a nitinol clip, stent, and spring with transition temperatures of 10°C, 30°C, and 60°C, respectively.
      - She tested them at room temperature (20°C), at body temperature (37°C), and in boiling water.
    stem: |-
      The student wants to use a single device to illustrate both the shape-memory effect and superelasticity. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The stent displays both of nitinol’s phases: crushed as martensite at room temperature, it springs back to its original shape as austenite at body temperature.'
        mistake: |-
          Both phases appear, and “springs back” sounds like superelasticity. But the sentence describes just one recovery, brought on by warming, so it illustrates the shape-memory effect alone.
      - text: 'A single device, the clip, recovers from being bent at room temperature and recovers again when it is bent after being heated to body temperature.'
        mistake: |-
          Two recoveries and some heating suggest two properties. The clip is above its 10°C transition both times, however, so each recovery is a case of superelasticity.
      - text: 'Superelastic at room temperature, the clip shrugs off a bend that the spring, in the same room, would keep until it was dropped into boiling water.'
        mistake: |-
          Each property is illustrated correctly, but the work is split. The clip shows superelasticity and the spring shows shape memory, whereas the student wants one device for both.
      - text: 'Squeezed at room temperature, the stent stays narrow until it is brought to body temperature, at which point it reopens and further squeezing leaves no lasting mark.'
        correct: true
    rationale: |-
      Turn each property into something you could watch. Shape memory: a bend stays until the metal is warmed. Superelasticity: a bend vanishes right away.
      The stent’s 30°C transition lies between room and body temperature. It “stays narrow” until warmed, which is the first property, and afterward squeezing “leaves no lasting mark,” which is the second. Count the behaviors that a sentence describes, whatever terms it uses.

  - id: rhs-004
    difficulty: easy
    topic: participatory budgeting
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In participatory budgeting, residents vote on how to spend part of a city’s money.
      - The practice began in Porto Alegre, Brazil, in 1989.
      - Political scientist Talia Mizrahi wondered which projects residents favor.
      - She reviewed ten years of ballots from one midsize city.
      - She found that school repairs received more votes than any other type of project.
    stem: |-
      The student wants to present the finding of Mizrahi’s study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'For her study of participatory budgeting, Mizrahi reviewed ten years of ballots from one city.'
        mistake: |-
          Reviewing ballots is how Mizrahi gathered her evidence. The sentence stops before telling you what those ballots revealed about voters.
      - text: 'Mizrahi wanted to find out which projects residents favor when they vote on city spending.'
        mistake: |-
          “Find out” resembles “finding,” but this is the question she began with. A finding is the answer she had at the end.
      - text: 'Mizrahi discovered that school repairs were the most popular projects among the city’s voters.'
        correct: true
      - text: 'Mizrahi studied participatory budgeting, a practice that began in Porto Alegre, Brazil, in 1989.'
        mistake: |-
          Where and when the practice started is background that was known before her study. It isn’t something that her research uncovered.
    rationale: |-
      A finding is what a study showed. The last note gives it: school repairs got more votes than anything else.
      Calling those repairs “the most popular projects” says the same thing in new words. To locate a result quickly, scan the notes for verbs such as “found,” “showed,” or “concluded.”

  - id: rhs-005
    difficulty: hard
    topic: Zheng He’s fleets
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Ma Huan, Gong Zhen, and Fei Xin each sailed with Zheng He’s fleets (1405–1433) and wrote an account of foreign ports.
      - Historians treat agreement between sources as corroboration only when neither source derives from the other.
      - Gong’s account closely matches Ma’s, on which it is thought to be largely based.
      - Fei’s account closely matches, in many passages, a 1349 book by the traveler Wang Dayuan, from which Fei borrowed.
      - Fei’s account describes East African ports that Ma’s omits.
    stem: |-
      The student wants to explain why the agreement between two of the voyages’ participants is weaker evidence than it might appear. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Gong did sail with the fleets, but a reader who finds him seconding what Ma says about a port is probably hearing from the same witness twice.'
        correct: true
      - text: 'Although Fei’s account often agrees with that of his fellow traveler Wang, the agreement is weak evidence, since one borrowed from the other.'
        mistake: |-
          The reasoning is right, but check the dates. Wang’s book appeared in 1349, decades before the fleets sailed, so he wasn’t one of the participants.
      - text: 'Gong and Ma both participated in the voyages, and their close agreement counts as corroboration provided that neither account derives from the other.'
        mistake: |-
          This names the right pair and the historians’ test but never says that the pair fails it. Readers could come away thinking that the agreement is strong evidence.
      - text: 'Though Ma might appear well placed to corroborate Fei, another participant, his account is no evidence for what Fei says of East Africa.'
        mistake: |-
          Both men took part, and one can’t back up the other here. The reason is that Ma is silent on those ports, so there is no agreement to discount.
    rationale: |-
      Two pairs of books agree, but Wang wrote before the voyages began. That leaves Gong and Ma.
      Their agreement looks like two eyewitnesses confirming each other. If Gong drew on Ma’s book, though, there is really just one, and “hearing from the same witness twice” says so. Use a goal’s small restrictions, such as “participants,” to pick the right case before judging the explanation.

  - id: rhs-006
    difficulty: medium
    topic: Gaudí’s hanging models
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Architect Antoni Gaudí designed a church for Colònia Güell, near Barcelona.
      - He modeled it upside down, using hanging strings weighted with small sacks.
      - A hanging string settles into a curve that, when inverted, makes a stable arch.
      - Calculating so many curves by hand would have been extremely laborious.
      - When one weight was moved, the whole model settled into a new stable shape by itself.
      - The model took about ten years to develop.
    stem: |-
      The student wants to emphasize an advantage of Gaudí’s modeling technique. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Because its strings settled into stable curves on their own, Gaudí’s model spared him a great deal of calculation by hand.'
        correct: true
      - text: 'To design the church at Colònia Güell, Gaudí built an upside-down model from strings and small weighted sacks.'
        mistake: |-
          You learn what the technique was, and it sounds clever. Still, the sentence never says what Gaudí gained by working this way.
      - text: 'Gaudí spent about ten years developing the hanging model that he used to design the church’s arches.'
        mistake: |-
          Ten years shows dedication, but the time that a technique takes is a cost. Nothing here makes the model seem better than an alternative.
      - text: 'Calculating the many curves of the church at Colònia Güell by hand would have been extremely laborious for Gaudí.'
        mistake: |-
          This names a drawback of a different approach. Since the hanging model is never mentioned, readers can’t tell that it solved the problem.
    rationale: |-
      An advantage is a way in which one approach beats another. Two notes combine to give it: hand calculation was laborious, and the strings found stable shapes by themselves.
      The right sentence joins those facts by saying that the model “spared him” the work. Describing a technique or a problem isn’t enough; look for the benefit stated outright.

  - id: rhs-007
    difficulty: hard
    topic: 1769 transit expeditions
    passage: |-
      While researching a topic, a student has taken the following notes:
      - On June 3, 1769, Venus passed in front of the Sun.
      - Astronomers hoped to calculate the Sun’s distance by timing this transit from widely separated places.
      - William Wales reached Hudson Bay, a far northern site, in August 1768.
      - Maximilian Hell reached Vardø, Norway, another far northern site, in October 1768.
      - James Cook reached the tropical island of Tahiti in April 1769.
      - Jean-Baptiste Chappe reached the tropical tip of Baja California in May 1769.
    stem: |-
      The student wants to make and support a generalization about how the expeditions’ schedules varied with their destinations. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The expeditions’ schedules varied by months: Wales was in place by August 1768, whereas Chappe did not arrive until May 1769.'
        mistake: |-
          This makes and supports a general point about schedules, but no destination appears. Readers can’t see how timing was related to where the observers went.
      - text: 'Observers who traveled to the far north to time the 1769 transit tended to arrive much earlier than those who traveled to the tropics.'
        mistake: |-
          This is the right generalization, but it stands alone. The student also wants to support it, which takes at least one actual expedition.
      - text: 'Northern observers allowed more time than tropical ones: Hell reached Vardø the autumn before the transit, but Cook reached Tahiti just weeks ahead of it.'
        correct: true
      - text: 'Wales reached Hudson Bay in August 1768 and Hell reached Vardø that October, while Cook did not reach Tahiti until the following April.'
        mistake: |-
          These dates and places would make good support, but the sentence never draws a broader conclusion from them. Three cases aren’t yet a generalization.
    rationale: |-
      You need a broad statement connecting timing with type of destination, plus evidence for it.
      Saying that northern observers allowed more time than tropical ones is the broad statement, and Hell and Cook supply a case of each. For “make and support” goals, confirm that both pieces are present and that the generalization covers the exact relationship requested.

  - id: rhs-008
    difficulty: easy
    topic: wildlife overpasses
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Wildlife overpasses are plant-covered bridges that let animals cross highways safely.
      - Ecologist Luc Beaulieu studied eight overpasses in 2021.
      - He wanted to learn whether deer prefer wide overpasses to narrow ones.
      - He placed motion-activated cameras on each overpass.
      - The cameras recorded about 3,000 deer crossings.
      - Most of the crossings were on the widest overpasses.
    stem: |-
      The student wants to state the aim of Beaulieu’s study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Beaulieu set out to determine whether the width of an overpass matters to deer.'
        correct: true
      - text: 'Wildlife overpasses, like the eight Beaulieu studied, are meant to let animals cross highways safely.'
        mistake: |-
          This does state a purpose, but it is the purpose of the bridges. The student wants the purpose of Beaulieu’s research.
      - text: 'In 2021, Beaulieu placed motion-activated cameras on eight wildlife overpasses.'
        mistake: |-
          Setting up cameras is a step that he took. A reader still wouldn’t know what question the cameras were supposed to answer.
      - text: 'Most of the deer crossings that Beaulieu recorded were on the widest overpasses.'
        mistake: |-
          This is how the study turned out. An aim comes earlier: it is what the researcher hoped to learn before collecting any data.
    rationale: |-
      The aim of a study is the question behind it. The notes say that Beaulieu “wanted to learn whether deer prefer wide overpasses to narrow ones.”
      “Set out to determine” introduces that same question. Phrases such as “sought to,” “hoped to,” and “set out to” are reliable signs that a sentence is giving an aim.

  - id: rhs-009
    difficulty: medium
    topic: aye-aye tap foraging
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The aye-aye is a nocturnal primate of Madagascar.
      - It finds insect larvae by tapping on wood and listening.
      - It pulls them out with its thin third finger.
      - The striped possum is a nocturnal marsupial of New Guinea and Australia.
      - It also taps on wood to detect larvae.
      - It pulls them out with its long fourth finger.
    stem: |-
      The student wants to emphasize a similarity in how the two animals locate food. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Although one is a primate and the other is a marsupial, the aye-aye and the striped possum are both active at night.'
        mistake: |-
          Being nocturnal is something they share, but it tells you when they are awake. The goal asks how they find their food.
      - text: 'The aye-aye pulls larvae out of wood with its third finger, while the striped possum uses its fourth.'
        mistake: |-
          This is about feeding, yet it stresses a difference, and it describes removing larvae that the animals have already found.
      - text: 'Like the aye-aye of Madagascar, the striped possum detects hidden larvae by tapping on wood.'
        correct: true
      - text: 'Both the aye-aye and the striped possum have a finger suited to pulling out the larvae they have found.'
        mistake: |-
          This similarity involves food, but it concerns the step after locating it. Pulling larvae out is different from discovering where they are.
    rationale: |-
      The animals are alike in several ways, so the words “locate food” decide the question. Both find larvae by tapping.
      The sentence beginning “Like the aye-aye” presents that behavior as shared. When more than one choice offers a similarity, return to the goal and see which particular similarity it asks for.

  - id: rhs-010
    difficulty: hard
    topic: pension default enrollment
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Under automatic enrollment, employees are placed in a retirement savings plan unless they opt out.
      - The plan deducts a preset share of pay, called the default rate, unless an employee picks another.
      - Economist Ingrid Dahl studied a firm that adopted automatic enrollment with a low default rate.
      - Participation rose from 45 to 88 percent.
      - Most participants kept the default rate.
      - Dahl concluded that the policy created more savers but lowered the typical saver’s contribution.
    stem: |-
      The student wants to introduce Dahl’s conclusion to an audience unfamiliar with automatic enrollment. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Dahl determined that when a firm put workers in its retirement plan unless they declined, more of them saved, but savers typically set aside less.'
        correct: true
      - text: 'Dahl, an economist, concluded that automatic enrollment at a low default rate created more savers but lowered the typical saver’s contribution.'
        mistake: |-
          The conclusion is complete, and identifying Dahl feels helpful to newcomers. But the thing they don’t know, automatic enrollment, is never explained.
      - text: 'Dahl studied automatic enrollment, a policy under which employees are placed in a retirement savings plan unless they choose to opt out of it.'
        mistake: |-
          The definition is just what this audience needs. Unfortunately, the sentence ends there, naming Dahl’s subject without saying what she concluded about it.
      - text: 'At the firm Dahl studied, participation reached 88 percent under automatic enrollment, which places employees in a retirement plan unless they opt out.'
        mistake: |-
          This explains the policy and reports one measurement. Her conclusion, though, is a trade-off between more savers and smaller contributions, and that is absent.
    rationale: |-
      The sentence must give Dahl’s two-sided conclusion in terms that a newcomer can follow.
      “Put workers in its retirement plan unless they declined” explains the policy, and the rest gives both effects: more savers, smaller contributions. A writer can serve unfamiliar readers by replacing a technical term with its meaning, so don’t reject a choice just because the term is missing.

  - id: rhs-011
    difficulty: medium
    topic: Louise Nevelson’s assemblages
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Louise Nevelson was an American sculptor known for assembling many pieces into single-color works.
      - *Sky Cathedral* (1958) is made of wooden boxes filled with salvaged scraps of wood.
      - It is painted black and stands against a gallery wall.
      - *Transparent Horizon* (1975) is made of welded steel.
      - It is painted black and stands outdoors on a university campus.
    stem: |-
      The student wants to emphasize a difference in the materials of the two sculptures. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'While *Sky Cathedral* stands against a gallery wall, the steel sculpture *Transparent Horizon* stands outdoors.'
        mistake: |-
          Steel is mentioned in passing, but the contrast is between locations. You never learn what the other sculpture is made of.
      - text: 'Nevelson unified the many pieces of both *Sky Cathedral* and *Transparent Horizon* with the same black color.'
        mistake: |-
          Both sculptures are here, but the sentence points out something that they have in common. The student is after a difference.
      - text: 'Nevelson built *Sky Cathedral* from salvaged wood; for *Transparent Horizon*, she turned instead to welded steel.'
        correct: true
      - text: 'Completed seventeen years before *Transparent Horizon*, *Sky Cathedral* consists of boxes filled with scraps of wood.'
        mistake: |-
          This gives the material of only one work. The sole difference that it actually states is between the dates of the two.
    rationale: |-
      To show a difference in materials, a sentence has to name what each sculpture is made of and set the two against each other.
      Wood and steel both appear in the right answer, and “instead” marks the contrast. A contrast word alone isn’t enough, so check what is on each side of it.

  - id: rhs-012
    difficulty: easy
    topic: oilbird echolocation
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Echolocation is the use of echoes to sense one’s surroundings.
      - Very few kinds of birds can echolocate.
      - The oilbird lives in South America and eats fruit.
      - It makes clicking sounds to navigate in dark caves.
      - The black-nest swiftlet lives in Southeast Asia and eats insects.
      - It makes clicking sounds to navigate in dark caves.
    stem: |-
      The student wants to emphasize a similarity between the two birds. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The oilbird feeds on fruit, but the black-nest swiftlet feeds on insects.'
        mistake: |-
          Both birds appear, yet the word “but” sets their diets against each other. That highlights a way in which they are different.
      - text: 'One of the few birds that can echolocate, the oilbird makes clicking sounds in dark caves.'
        mistake: |-
          Clicking is the trait that the birds share, but the swiftlet is left out. A similarity needs two things to compare.
      - text: 'The black-nest swiftlet lives in Southeast Asia, far from the oilbird’s South American home.'
        mistake: |-
          This stresses how far apart the two species live. It gives the reader nothing that the birds have in common.
      - text: 'The oilbird and the black-nest swiftlet both find their way through dark caves by clicking.'
        correct: true
    rationale: |-
      Look for the fact that the notes give for each bird. Their homes and diets differ, but each one clicks to navigate in dark caves.
      The right sentence names the two birds and joins them with “both.” For any similarity goal, make sure that the choice includes both subjects and one shared trait.

  - id: rhs-013
    difficulty: hard
    topic: Phoenician purple dye
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Phoenician purple dye came from sea snails, including *Bolinus brandaris* and *Hexaplex trunculus*.
      - Its pigments include dibromoindigo (reddish purple) and indigo (blue), which is the same molecule without bromine.
      - Dye from *H. trunculus* generally starts with more indigo than dye from *B. brandaris* does.
      - In the dyeing vat, the pigments are in their leuco (dissolved) form.
      - On finished cloth, they are in their insoluble form.
      - Sunlight strips bromine from the leuco form but has little effect on the insoluble form.
    stem: |-
      The student wants to explain how two cloths could come to differ in shade for a reason unrelated to the source of their dye. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Even if neither vat ever saw the sun, the cloth dipped in whichever dye had started out poorer in bromine would be the bluer of the two.'
        mistake: |-
          No snail is named, so this seems independent of the source. But what a dye starts with is exactly the thing that the notes trace to the species.
      - text: 'Of two cloths, the one dipped in a vat left open to the sky would be bluer, some of its pigment having lost bromine beforehand.'
        correct: true
      - text: 'Whatever the source of their dye, two finished cloths could differ in their exposure to sunlight, which strips bromine from dibromoindigo’s leuco form.'
        mistake: |-
          Sunlight is the right cause at the wrong stage. Finished cloth holds the insoluble form, which light barely affects, so this difference in exposure wouldn’t change the shade.
      - text: 'Dye from a single source, *H. trunculus*, can contain pigments of two different shades, depending on whether their molecules include bromine.'
        mistake: |-
          Holding the species constant is promising, but this describes a mixture within one dye. It offers nothing that would make one cloth turn out unlike another.
    rationale: |-
      Less bromine means a bluer shade, and the notes give two ways to get there: the species of snail and sunlight. The goal excludes the species.
      Sunlight works only on the dissolved form, so it must reach the dye in the vat, not on the finished cloth. A vat “left open to the sky” fits. When notes describe a cause, check the conditions under which it operates.

  - id: rhs-014
    difficulty: easy
    topic: vacant lot gardens
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Some cities allow residents to turn vacant lots into gardens.
      - Biologist Tomás Barrera asked whether such gardens benefit wild bees.
      - He surveyed fifteen gardens and fifteen mowed vacant lots.
      - He counted bee species at each site from May to September.
      - On average, the gardens had twice as many bee species as the mowed lots.
    stem: |-
      The student wants to report what Barrera learned from his survey. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'From May to September, Barrera counted the bee species in gardens and in mowed vacant lots.'
        mistake: |-
          This tells you that he counted species, but not what the counts were. It covers his work and skips what he learned.
      - text: 'Barrera’s survey showed that gardens averaged double the number of bee species found in mowed lots.'
        correct: true
      - text: 'Barrera hoped to learn whether turning vacant lots into gardens is helpful to wild bees.'
        mistake: |-
          The word “learn” matches the goal, but “hoped to” places this before the survey. His question is still unanswered when the sentence ends.
      - text: 'Barrera’s survey included fifteen gardens as well as an equal number of mowed lots.'
        mistake: |-
          These numbers describe the size of the survey, which he decided in advance. They reveal nothing about the bees that he found.
    rationale: |-
      What Barrera learned is the outcome of his survey: the gardens had twice as many bee species as the mowed lots.
      “Double the number” restates that outcome. A quick test for a result is to ask whether the researcher could have written the sentence before doing the study. If so, it isn’t one.

  - id: rhs-015
    difficulty: medium
    topic: fulgurite formation
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Fulgurites are glassy tubes that form when lightning melts sand.
      - Geologist Paula Cordero studies how the strength of a current affects a tube’s width.
      - Natural fulgurites can be several meters long.
      - The strength of the strike that formed a natural fulgurite is rarely known.
      - Cordero makes artificial fulgurites by sending measured currents through sand.
      - Her artificial fulgurites are only a few centimeters long.
    stem: |-
      The student wants to explain an advantage that artificial fulgurites offer for Cordero’s research. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Unlike natural fulgurites, which can be several meters long, Cordero’s artificial ones measure only a few centimeters.'
        mistake: |-
          This contrasts the two kinds, but the notes give no reason to think that being short helps her. A difference isn’t automatically an advantage.
      - text: 'By making her own fulgurites, Cordero knows how strong a current formed each one, as she seldom could with natural tubes.'
        correct: true
      - text: 'For her research, Cordero makes artificial fulgurites, glassy tubes like those that form when lightning melts sand.'
        mistake: |-
          This says that she makes the tubes and explains what they are. It offers no reason for preferring them to natural ones.
      - text: 'Cordero studies how the strength of a current affects a fulgurite’s width, but the strength of a natural strike is rarely known.'
        mistake: |-
          The obstacle is laid out well, but artificial fulgurites never appear. The sentence poses her problem and leaves out the solution.
    rationale: |-
      Start with what Cordero needs. To connect current strength with tube width, she has to know the strength, and natural fulgurites rarely allow that.
      Her artificial ones are made with measured currents, so they supply the missing information. An advantage is always an advantage for some purpose; find the purpose first, and the relevant difference will stand out.

  - id: rhs-016
    difficulty: hard
    topic: Hammershøi’s interiors
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Vilhelm Hammershøi often painted his Copenhagen apartment as nearly empty.
      - An art historian is weighing three hypotheses.
      - The transcription hypothesis holds that the rooms really were that bare.
      - The selection hypothesis holds that he excluded furnishings from the outset.
      - The revision hypothesis holds that he painted furnishings and then covered them.
      - She will consult photographs showing the rooms as they were furnished while he worked.
      - She will also use infrared imaging, which reveals forms beneath a painting’s surface.
    stem: |-
      The student wants to specify a result that would favor the selection hypothesis over both of its rivals. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The selection hypothesis would gain support if furnishings that appear in photographs of a room proved to be missing from the finished painting of it.'
        mistake: |-
          This result would defeat the idea that the rooms were bare. It wouldn’t defeat revision, since furnishings that were painted over would also be missing from the finished work.
      - text: 'If infrared imaging found no furnishings beneath a painting’s surface, that would suggest that the composition had been nearly empty from the outset.'
        mistake: |-
          “From the outset” echoes the selection hypothesis, and revision would be ruled out. But a faithful picture of a bare room would give just the same result.
      - text: 'The historian could choose among the three if a cabinet absent from a finished painting turned up both in a photograph and in an infrared image.'
        mistake: |-
          This result would single out one hypothesis, but the wrong one. A cabinet lying under the surface was painted and then covered, which is revision.
      - text: 'The most telling case for early exclusion would be a cabinet that the camera recorded in a room but that left no trace at any depth of the painting of that room.'
        correct: true
    rationale: |-
      Beating two rivals takes two observations. To rule out transcription, an object must really have been in the room. To rule out revision, it must never have been painted.
      A cabinet “that the camera recorded” meets the first need, and “no trace at any depth” meets the second. For each proposed result, ask whether either rival would have predicted it too.

  - id: rhs-017
    difficulty: easy
    topic: industrial clusters
    passage: |-
      While researching a topic, a student has taken the following notes:
      - An industrial cluster is a group of related businesses located in one area.
      - Businesses in a cluster can share suppliers and skilled workers.
      - Economist Alfred Marshall described these benefits in 1890.
      - The area around Sassuolo, Italy, is an industrial cluster.
      - It is home to many ceramic tile makers and their suppliers.
    stem: |-
      The student wants to provide a specific example of an industrial cluster. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'One industrial cluster is found around Sassuolo, Italy, where many ceramic tile makers operate.'
        correct: true
      - text: 'When related businesses are located in the same area, they form what is called an industrial cluster.'
        mistake: |-
          This is a definition, which fits every cluster equally well. An example would point to one particular place or industry.
      - text: 'In 1890, the economist Alfred Marshall described the benefits of industrial clusters.'
        mistake: |-
          A name and a date make this feel specific, but Marshall is a person who wrote about clusters. No actual cluster is mentioned.
      - text: 'Businesses in an industrial cluster can share resources, such as suppliers and skilled workers.'
        mistake: |-
          “Such as” does introduce examples, but they are examples of shared resources. The student needs an example of a cluster itself.
    rationale: |-
      A specific example is one real case of a general idea. The notes offer just one real cluster: the tile makers around Sassuolo.
      The right sentence names that place and labels it a cluster. When you see an example in a choice, ask “an example of what?” and compare your answer with the goal.

  - id: rhs-018
    difficulty: hard
    topic: Channeled Scablands floods
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Ice age floodwater carved Washington State’s Channeled Scablands.
      - A nearby canyon exposes about forty stacked beds of flood sediment.
      - Each bed grades from coarse to fine, as happens whenever a current slows.
      - The surge interpretation attributes all the beds to pulses within one flood that kept the site submerged throughout.
      - The separate-floods interpretation attributes each bed to a different flood.
      - Between two of the beds lies volcanic ash that settled from the air onto exposed ground.
    stem: |-
      The student wants to present evidence against one interpretation while acknowledging that this evidence falls short of establishing the other. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Forty beds, each recording a slowing current, might seem to establish forty floods, but pulses within one flood could have left the same pattern.'
        mistake: |-
          This admits that some evidence falls short. But both interpretations predict the graded beds, so the sentence presents nothing that counts against either one.
      - text: 'Although the surge interpretation can account for the grading of every bed, it cannot account for ash that settled on exposed ground between two of them.'
        mistake: |-
          The evidence is right, and “although” introduces a concession. What it concedes is a strength of the surge interpretation; the limits of what the ash proves never come up.
      - text: 'The ash shows that the water drained away at least once while the beds were accumulating, though not that it did so after each of them.'
        correct: true
      - text: 'The ash is evidence against a flood that kept the site submerged, though it falls short of explaining why each bed grades from coarse to fine.'
        mistake: |-
          “Falls short” matches the goal, but the shortfall named is beside the point. Both sides explain the grading; the open question is whether each bed needed its own flood.
    rationale: |-
      Ash can’t settle on exposed ground during one unbroken flood, so it counts against the surge interpretation. But the rival view claims a separate flood for every bed, and the ash marks only one break.
      “At least once” gives the evidence its due, and “not…after each” marks its limit. Disproving one explanation doesn’t automatically prove another, so look at how much the second one claims.

  - id: rhs-019
    difficulty: medium
    topic: Green Sahara herders
    passage: |-
      While researching a topic, a student has taken the following notes:
      - From about 11,000 to 5,000 years ago, much of the Sahara was grassland dotted with lakes.
      - This period is known as the Green Sahara.
      - Rock art from the period shows people herding cattle.
      - Rock art is difficult to date precisely.
      - A 2012 study analyzed pottery from Takarkori, a rock shelter in Libya.
      - Milk fats in the pottery showed that herders were processing milk about 7,000 years ago.
    stem: |-
      The student wants to present the 2012 study’s finding to an audience already familiar with the Green Sahara. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'A 2012 study found that herders processed milk during the Green Sahara, a period when much of the Sahara was grassland dotted with lakes.'
        mistake: |-
          The finding is here, but half of the sentence defines the Green Sahara. That explanation is wasted on readers who already know the term.
      - text: 'Because rock art from the Green Sahara is difficult to date, it cannot show precisely when people there herded cattle.'
        mistake: |-
          This assumes the right background knowledge, but it discusses the limits of rock art and never gets to the 2012 study.
      - text: 'A 2012 study analyzed Green Sahara pottery that came from Takarkori, a rock shelter located in Libya.'
        mistake: |-
          This suits informed readers and mentions the study, but it only says what was examined. What the pottery revealed is left out.
      - text: 'Fats in pottery analyzed in 2012 revealed that Green Sahara herders were processing milk some 7,000 years ago.'
        correct: true
    rationale: |-
      Two choices report the finding that herders processed milk, so the audience settles it. Readers who know the Green Sahara don’t need to have it defined.
      The better sentence uses the term without comment and spends its words on the evidence and the date. For a familiar audience, prefer new information to background.

  - id: rhs-020
    difficulty: hard
    topic: barreleye fish vision
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The barreleye *Macropinna microstoma* is a deep-sea fish whose tubular eyes have a narrow field of view.
      - An early account held that the eyes point upward to detect silhouetted prey and that they are immobile.
      - It implied that the fish cannot see the area in front of its mouth.
      - It was based on netted specimens, whose transparent head shields were usually destroyed.
      - In 2009, researchers described living specimens with intact shields.
      - The eyes pointed upward during rest and rotated forward during feeding.
    stem: |-
      The student wants to indicate that the 2009 study upheld one part of the early account while removing a puzzle that the account had created. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Free of the difficulty posed by net-damaged specimens, the 2009 study upheld the early account’s claim that the eyes point upward.'
        mistake: |-
          One claim is upheld and a difficulty disappears. But damaged specimens were a weakness in the account’s evidence, not a puzzle that the account itself gave rise to.
      - text: 'The barreleye does keep watch overhead, it turned out in 2009, but with a gaze that can swivel, it need not take its meals blind after all.'
        correct: true
      - text: 'By confirming that the barreleye’s eyes can rotate, the 2009 study removed the puzzle of how the fish sees the area in front of its mouth.'
        mistake: |-
          The puzzle is solved, and “confirming” sounds like upholding. Rotation contradicts the early account, however, so no part of that account is shown to have survived.
      - text: 'Just as early biologists supposed, a resting barreleye gazes upward, the 2009 study found, puzzling as that is in a fish with so narrow a view.'
        mistake: |-
          This upholds the right claim but leaves the puzzle standing. Without the feeding observations, readers would still wonder how the fish sees what it eats.
    rationale: |-
      Split the early account in two. Upward-pointing eyes were confirmed. Immobile eyes were not, and that claim had created the puzzle of a fish unable to see its own food.
      “Does keep watch overhead” upholds the first claim, and “need not take its meals blind after all” removes the puzzle. Small words like “does” and “after all” can signal how a finding relates to an older view.

  - id: rhs-021
    difficulty: easy
    topic: Noh masks
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Noh is a form of Japanese theater that developed in the fourteenth century.
      - Its lead performers often wear masks carved from cypress wood.
      - A carver in Kyoto recently made a mask of a young woman.
      - She began the mask in March.
      - Carving and painting it took her three months.
      - The finished mask is about 21 centimeters long.
    stem: |-
      The student wants to specify how much time the carver needed to make the mask. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The carver started work on her Noh mask of a young woman in March.'
        mistake: |-
          March is when the work began. With no end point, a reader can’t tell whether the mask took days or years.
      - text: 'When the carver finished the mask, it was about 21 centimeters long.'
        mistake: |-
          The word “long” can refer to time, but here it gives the size of the mask. The time spent making it isn’t stated.
      - text: 'The carver spent three months shaping and painting the Noh mask.'
        correct: true
      - text: 'The carver made a mask for Noh, a form of theater dating to the fourteenth century.'
        mistake: |-
          The fourteenth century tells you how old Noh theater is. It has no bearing on how much time this one mask required.
    rationale: |-
      The student wants a stretch of time, and the notes say that carving and painting the mask took three months.
      “Spent three months” delivers exactly that. Several notes contain numbers or dates, so check the unit: months measure how long a task took, while centimeters and calendar dates answer other questions.

  - id: rhs-022
    difficulty: medium
    topic: survey question wording
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Small changes in a survey question’s wording can affect people’s answers.
      - Sociologist Arjun Rao surveyed 800 residents of one town.
      - Half were asked whether the town should “forbid” overnight street parking.
      - Half were asked whether it should “not allow” overnight street parking.
      - Rao was testing whether a harsher-sounding verb reduces support for a rule.
      - Support was 14 percentage points lower in the “forbid” group.
    stem: |-
      The student wants to convey the purpose of Rao’s study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Rao’s survey was designed to reveal whether people are less willing to back a rule when it is phrased more severely.'
        correct: true
      - text: 'Rao surveyed 800 residents about whether their town should put a stop to overnight street parking.'
        mistake: |-
          Parking is what the residents were asked about, so it can pass for the purpose. But Rao’s real interest was the effect of wording.
      - text: 'Rao used the verb “forbid” with half of the residents he surveyed and the phrase “not allow” with the rest.'
        mistake: |-
          This is the design of the experiment. It leaves the reader to guess why Rao went to the trouble of using two versions.
      - text: 'Rao’s study showed that a harsher-sounding verb lowered support for a parking rule by 14 percentage points.'
        mistake: |-
          This concerns the right idea, but “showed” and the exact figure make it a report of the outcome instead of the reason for the study.
    rationale: |-
      The purpose is tucked into the fifth note: Rao was testing whether a harsher verb reduces support. The parking rule was only a convenient thing to ask about.
      “Designed to reveal whether” presents that purpose as an open question. Keep the subject of a survey separate from the reason that a researcher runs it.

  - id: rhs-023
    difficulty: hard
    topic: oscillating chemical reactions
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In an oscillating reaction, the concentrations of certain chemicals repeatedly rise and fall.
      - Skeptics long argued that such reactions were impossible, reasoning from two premises.
      - First, a reaction cannot pass through equilibrium (its final resting state) and continue beyond it.
      - Second, any oscillation must pass through equilibrium, as a pendulum does.
      - They attributed reported oscillations to dust or bubbles.
      - Boris Belousov’s reaction was eventually shown to oscillate even without such impurities.
      - Its oscillations occur entirely during its one-way approach to equilibrium.
    stem: |-
      The student wants to pinpoint the faulty premise in the skeptics’ argument while conceding the sound one. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The skeptics were correct that a reaction cannot continue beyond equilibrium, but they were at fault in attributing reported oscillations to dust or bubbles.'
        mistake: |-
          The concession is right, and the error is real. Blaming dust was how the skeptics dismissed the evidence, though; it wasn’t one of their two premises.
      - text: 'Sound as their premise about a reaction’s final resting state was, the skeptics reached a faulty conclusion, for Belousov’s reaction does oscillate.'
        mistake: |-
          This grants the sound premise and shows that the conclusion was false. It never states the other premise, so readers can’t tell where the reasoning went wrong.
      - text: 'The skeptics’ conclusion did follow from their premises, but they erred in assuming that every oscillation must resemble the swing of a pendulum.'
        mistake: |-
          The faulty premise is found, but look at what is conceded. Granting that the logic was valid isn’t the same as granting that one of the premises was true.
      - text: 'The doubters had reason to deny that a mixture can overshoot its end point, but none to assume that it must do so in order to fluctuate along the way.'
        correct: true
    rationale: |-
      The notes never say which premise failed, so test each. Belousov’s reaction approaches equilibrium one way, which agrees with the first. It oscillates without passing through equilibrium, which refutes the second.
      Denying that a mixture can “overshoot its end point” is the sound premise; assuming it “must do so in order to fluctuate” is the faulty one. Keep an argument’s premises separate from its conclusion.

  - id: rhs-024
    difficulty: medium
    topic: Hatshepsut’s Punt expedition
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Ancient Egyptians traded with a distant land called Punt.
      - The pharaoh Sahure sent an expedition there in the 2400s BCE.
      - An inscription on the Palermo Stone lists goods it obtained, including myrrh, but does not describe Punt.
      - The pharaoh Hatshepsut sent an expedition there in the 1400s BCE.
      - Carvings at her temple show goods it obtained, including myrrh.
      - They also depict Punt’s trees, animals, and stilt houses.
    stem: |-
      The student wants to contrast what the two records reveal about Punt. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The Palermo Stone records Sahure’s expedition to Punt, whereas the temple carvings record one sent about a thousand years later.'
        mistake: |-
          The records are contrasted, but by which expedition each one covers. The sentence doesn’t say what either tells us about Punt.
      - text: 'The Palermo Stone merely lists goods from Punt, but Hatshepsut’s carvings picture the land itself.'
        correct: true
      - text: 'Although they concern different expeditions, the Palermo Stone and Hatshepsut’s carvings both show that Punt supplied myrrh.'
        mistake: |-
          “Although” suggests a contrast, yet the main point is something that both records reveal. That emphasizes agreement between the two.
      - text: 'Carvings at Hatshepsut’s temple reveal not only Punt’s goods but also its trees, animals, and stilt houses.'
        mistake: |-
          This describes one record fully, but the Palermo Stone is missing. “Not only” and “but also” just connect two features of the same carvings.
    rationale: |-
      Work out what each record says about Punt. The stone names goods and nothing more, while the carvings also show what the place looked like.
      The right sentence sets those side by side. Words such as “whereas” and “although” can appear in any choice, so identify the sentence’s main point before deciding that it makes the requested contrast.

  - id: rhs-025
    difficulty: easy
    topic: noble gas compounds
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The noble gases are a group of elements that rarely react with other substances.
      - They include helium, neon, and xenon.
      - Most chemists once believed that these gases could not form compounds.
      - In 1962, chemist Neil Bartlett made a compound containing xenon.
      - Xenon difluoride and xenon tetrafluoride were made soon afterward.
    stem: |-
      The student wants to introduce the noble gases to an audience that has never heard of them. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'In 1962, the chemist Neil Bartlett succeeded in making a compound from one of the noble gases.'
        mistake: |-
          This introduces Bartlett and his achievement, but it assumes that readers already know what the noble gases are, and these readers don’t.
      - text: 'Xenon difluoride and xenon tetrafluoride were among the first noble gas compounds to be made.'
        mistake: |-
          These technical names would interest a specialist. A beginner would finish the sentence with no idea of what a noble gas is.
      - text: 'Soon after Bartlett’s work on the noble gases, other compounds containing xenon were made.'
        mistake: |-
          This picks up in the middle of the story, referring to both Bartlett and the noble gases without explaining either one.
      - text: 'The noble gases, which include helium and neon, are elements that seldom react with other substances.'
        correct: true
    rationale: |-
      Readers who have never heard of something first need to be told what it is.
      The right sentence gives the category (elements), the defining trait (they seldom react), and a couple of everyday examples. When the audience is new to a subject, look for the choice that defines it before going into its history.
