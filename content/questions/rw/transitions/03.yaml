subskill: Transitions
questions:
  - id: trn-051
    difficulty: easy
    topic: Phobos orbital decay
    passage: |-
      Phobos, the larger of the two moons of Mars, is slowly spiraling inward, and it already orbits remarkably close to its planet. ______ no other known moon in the solar system travels so near a planet’s surface. Within about 50 million years, Phobos will probably either crash into Mars or break apart.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'However,'
        mistake: |-
          “However” needs a disagreement. Saying that no moon is nearer agrees with the statement that Phobos is remarkably close and makes it stronger.
      - text: 'Afterward,'
        mistake: |-
          The passage does end with a future event, but this sentence describes the moon’s orbit right now. Nothing in it happens later.
      - text: 'Similarly,'
        mistake: |-
          Other moons are mentioned, but only to say that none matches Phobos. “Similarly” would have to introduce a second case that is alike.
      - text: 'In fact,'
        correct: true
    rationale: |-
      The first sentence says that Phobos is “remarkably close” to Mars. The second goes further: it is closer than any other known moon is to its planet.
      “In fact” introduces a stronger version of a claim just made. Look for it when the second sentence turns up the volume on the first.

  - id: trn-052
    difficulty: hard
    topic: Ise Shrine rebuilding
    passage: |-
      Permanence in architecture is usually sought in durable materials. At Japan’s Ise Shrine, whose wood-and-thatch sanctuaries are replaced with replicas every twenty years, it resides in carpenters’ skills, which lapse unless each generation has occasion to use them. Sanctuaries that never needed replacing would, ______ imperil the very thing that has allowed the shrine to endure.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'accordingly,'
        correct: true
      - text: 'nevertheless,'
        mistake: |-
          It sounds surprising that lasting buildings could be a danger, but the danger exists because skills lapse without use, not in spite of that fact.
      - text: 'likewise,'
        mistake: |-
          “Likewise” would need an earlier case of something else endangering the shrine. This sentence applies the point about unused skills instead of offering a parallel.
      - text: 'admittedly,'
        mistake: |-
          The mention of peril can sound like a drawback being conceded. But the sentence supports the writer’s claim that the shrine’s permanence lies in practiced skills.
    rationale: |-
      At Ise, what lasts is the carpenters’ skill, and that skill survives only through use. Buildings that never needed replacing would give carpenters no practice, so they would threaten the shrine’s survival.
      The claim sounds paradoxical, yet it follows directly from the sentence before, and “accordingly” marks that consequence. Judge a transition by the logic between sentences, not by how surprising the conclusion feels.

  - id: trn-053
    difficulty: easy
    topic: Seydou Keïta’s studio portraits
    passage: |-
      Photographer Seydou Keïta opened his portrait studio in Bamako, Mali, in 1948. He had very simple equipment, used his own bedspread as his first backdrop, and could usually afford to take just one shot of each customer. ______ he produced portraits so elegant that they now hang in major museums around the world.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'For instance,'
        mistake: |-
          An example here would have to show another way that Keïta’s resources were limited. Museum-quality portraits are an achievement, not a limitation.
      - text: 'Even so,'
        correct: true
      - text: 'In other words,'
        mistake: |-
          The sentence doesn’t repeat the point about simple equipment in new words. It moves on to something different, the high quality of the pictures.
      - text: 'Likewise,'
        mistake: |-
          “Likewise” joins two matching ideas, but working with very little and producing celebrated art pull in opposite directions instead of matching.
    rationale: |-
      Simple equipment, a bedspread, and a single shot would lead you to expect ordinary pictures. Keïta’s portraits turned out to be good enough for major museums.
      “Even so” means “despite that,” which suits a success achieved against the odds. Ask what the earlier sentence leads you to expect, and then whether it happens.

  - id: trn-054
    difficulty: medium
    topic: morpho wing color
    passage: |-
      A morpho butterfly’s wings contain no blue pigment. Their scales bear microscopic ridges spaced so that reflected blue light is reinforced. Fill the gaps in those ridges with alcohol, and the wing turns green; crush the ridges, and the blue vanishes for good. ______ the famous color is a product of structure rather than of dye.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Even so,'
        mistake: |-
          The color’s disappearance may feel like a setback, but it is evidence for the last sentence. Nothing there holds true in spite of it.
      - text: 'In short,'
        correct: true
      - text: 'In addition,'
        mistake: |-
          After a string of facts, one more seems natural. But the last sentence has no new fact; the lack of pigment and the ridges were both covered already.
      - text: 'By comparison,'
        mistake: |-
          “Rather than” makes a comparison within the sentence, but the sentence as a whole is still about the same wing and the same color.
    rationale: |-
      The passage gives several details: there is no blue pigment, ridges reinforce blue light, and altering the ridges alters the color. The final sentence condenses them all into one statement, structure rather than dye.
      “In short” introduces that kind of summary. If a closing sentence contains nothing new and covers everything before it, it is summing up.

  - id: trn-055
    difficulty: hard
    topic: tip-of-the-tongue states
    passage: |-
      The sensation of having a word on the tip of one’s tongue arises too sporadically in daily life to be studied unless it can be produced on demand. Neither easy recall nor plain ignorance will serve; psychologists investigating the state must contrive a near miss. ______ they read participants definitions of words, such as “sextant,” that are widely known but seldom used.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Instead,'
        mistake: |-
          The previous sentence rejects two options, but it has already named their replacement. Reading definitions is how the investigators contrive a near miss, not a substitute for doing so.
      - text: 'Failing that,'
        mistake: |-
          Talk of near misses makes failure seem relevant, but this phrase introduces a backup plan. Reading definitions is the way to produce the near miss, not a fallback.
      - text: 'To that end,'
        correct: true
      - text: 'By the same token,'
        mistake: |-
          This phrase introduces a separate point that holds for the same reason. The definitions aren’t a parallel case; they are the method for producing the near miss.
    rationale: |-
      The sentence before the blank sets a goal: investigators “must contrive a near miss.” Words that people know but seldom use are just the ones they will almost recall, so reading out their definitions is a way of reaching that goal.
      “To that end” links a goal to the action taken for it. A goal can be signaled by “must” as well as by “hoped” or “wanted.”

  - id: trn-056
    difficulty: easy
    topic: Vindolanda tablets
    passage: |-
      Hundreds of thin wooden tablets covered in ink handwriting have been unearthed at Vindolanda, a Roman fort in northern England. One of the best known, written around 100 CE, contains a friendly request. ______ it asks Sulpicia Lepidina, the wife of the fort’s commander, to come to the sender’s birthday celebration.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          A birthday invitation is just what you might expect a friendly request to be, so there is no conflict for “nevertheless” to signal.
      - text: 'Later,'
        mistake: |-
          The date in the previous sentence may suggest a timeline, but both sentences describe the same message on the same tablet.
      - text: 'Specifically,'
        correct: true
      - text: 'On the other hand,'
        mistake: |-
          This phrase introduces an opposing side or a different case. The sentence stays with the same request and simply tells what it was.
    rationale: |-
      “A friendly request” leaves you wondering what the request was. The next sentence supplies the details: it is an invitation to a birthday celebration.
      “Specifically” moves from a general description to the exact thing described. When one sentence makes you ask “what, exactly?” and the next one answers, this is the relationship.

  - id: trn-057
    difficulty: hard
    topic: bee orchid deception
    passage: |-
      Bee orchids of the genus *Ophrys* offer no nectar, relying on a counterfeit of a female bee’s scent to attract males. A male that is fooled once gains nothing, and neither, as yet, does the plant whose pollen he carries off. Wary for a time, he shuns all such flowers and flies on. ______ he succumbs to another, often so far away that the pollen reaches an unrelated plant.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Consequently,'
        mistake: |-
          His wariness helps explain the distance, but the main statement is that he is fooled again. Being wary doesn’t cause that; it happens once the wariness fades.
      - text: 'Meanwhile,'
        mistake: |-
          This would have him falling for the trick during his wary spell. “For a time” sets up a stage that ends before the next one begins.
      - text: 'That is,'
        mistake: |-
          Succumbing to a flower isn’t another way of saying that he shuns flowers. It is a new event, and the reverse of his earlier behavior.
      - text: 'Eventually,'
        correct: true
    rationale: |-
      Two quiet time cues control this passage: the plant has gained nothing “as yet,” and the bee is wary “for a time.” Both promise a later stage, which arrives when he is fooled again and delivers the pollen.
      “Eventually” marks that later stage. Test a transition against the sentence’s main clause, here “he succumbs,” and not against a phrase attached to its end.

  - id: trn-058
    difficulty: medium
    topic: planning fallacy
    passage: |-
      When estimating how long a project will take, people tend to adopt what psychologists call the inside view, privileging case-specific information over the distribution of past outcomes. ______ they dwell on the particulars of the job at hand and neglect how long such jobs have actually taken. Their forecasts are often far too optimistic.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In addition,'
        mistake: |-
          The fresh wording makes this look like a second habit. But “particulars of the job” are the “case-specific information,” so nothing has been added.
      - text: 'Nonetheless,'
        mistake: |-
          If you read “privileging” too quickly, you might think that people consult past outcomes and then neglect them. Both sentences say that the past gets too little weight.
      - text: 'That is,'
        correct: true
      - text: 'Subsequently,'
        mistake: |-
          Dwelling on particulars isn’t a step taken after adopting the inside view. It is what adopting the inside view consists of.
    rationale: |-
      Match the two sentences piece by piece. “Case-specific information” becomes “the particulars of the job at hand,” and “past outcomes” becomes “how long such jobs have actually taken.”
      The second sentence is the first in everyday language, and “that is” announces such a restatement. After a sentence full of technical terms, check whether the next one just translates it.

  - id: trn-059
    difficulty: hard
    topic: Skara Brae
    passage: |-
      Abundance is no guarantee of a rich archaeological record; what posterity inherits may depend more on what a people had to do without. The Neolithic villagers of Skara Brae, ______ had little timber on their windswept Scottish island, and the beds and shelves that they built of stone have outlasted the wooden furnishings of their better-supplied contemporaries by millennia.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'consequently,'
        mistake: |-
          The passage is about cause and effect, but the villagers’ shortage of timber wasn’t caused by the general principle in the first sentence.
      - text: 'by contrast,'
        mistake: |-
          Having little timber contrasts with the opening word, “abundance.” But the first sentence ends on people who had to do without, and the villagers are just such people.
      - text: 'admittedly,'
        mistake: |-
          A shortage may sound like a weakness that the writer must concede, but it is the writer’s best evidence that doing without can enrich the record.
      - text: 'for one,'
        correct: true
    rationale: |-
      The writer claims that what survives from a people may depend on what they lacked. Skara Brae’s villagers lacked timber, so they used stone, and their furniture survives.
      That is one case of the general claim, and “for one” means “as one example.” Read to the end of the sentence before deciding, since the words right after the blank give only half of the example.

  - id: trn-060
    difficulty: easy
    topic: Ceres bright spots
    passage: |-
      As NASA’s Dawn spacecraft approached the dwarf planet Ceres in 2015, its cameras showed bright spots gleaming on the dark surface. Scientists later determined that the brightest spots are made of salt. ______ they consist largely of sodium carbonate, a salt that was left behind by water rising from underground.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Instead,'
        mistake: |-
          “Instead” would replace salt with some other material. But the sentence tells you that sodium carbonate is itself a kind of salt.
      - text: 'Meanwhile,'
        mistake: |-
          “Meanwhile” shifts to something else happening at the same time. This sentence stays on the same spots and what they are made of.
      - text: 'More precisely,'
        correct: true
      - text: 'Despite this,'
        mistake: |-
          Being made of sodium carbonate doesn’t go against being made of salt. The two statements agree, and the second is just more exact.
    rationale: |-
      One sentence says that the spots are made of salt, and the next names the particular salt, sodium carbonate. The information is the same, only sharper.
      “More precisely” signals a move from a broad category to an exact member of it. Notice when a general noun in one sentence gets a name in the next.

  - id: trn-061
    difficulty: medium
    topic: surge pricing
    passage: |-
      Ride-hailing companies raise fares when requests outnumber available cars, prompting riders whose trips can wait to travel later. The higher price helps fit demand to a supply that cannot instantly expand. ______ many electric utilities charge extra for power on summer afternoons, nudging households to postpone running their dishwashers until night.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'By contrast,'
        mistake: |-
          Electricity and car rides are different products, but the businesses respond to heavy demand in the same way: both raise prices so that some customers will wait.
      - text: 'In other words,'
        mistake: |-
          Charging more for electricity isn’t a rewording of anything said about fares. It is a separate practice in a separate industry.
      - text: 'In much the same way,'
        correct: true
      - text: 'As a consequence,'
        mistake: |-
          Both sentences involve prices and demand, but higher ride fares don’t cause utilities to charge extra. Each business is responding to its own shortage.
    rationale: |-
      Strip each sentence to its pattern. Ride-hailing companies raise prices when demand is high, and some riders wait. Utilities raise prices when demand is high, and some households wait.
      Two separate cases with one pattern call for “in much the same way.” A change of subject doesn’t always mean a contrast, so compare what the subjects do.

  - id: trn-062
    difficulty: hard
    topic: Madhubani painting
    passage: |-
      When women in India’s Madhubani district began transferring their ritual wall paintings to paper for sale in the 1960s, the images lost their ceremonial settings. Buyers’ tastes encouraged some repetition. Yet painters gained incomes, individual reputations, and latitude to treat new subjects, and the old motifs found new practitioners. ______ the market did less to diminish the tradition than to enlarge it.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Even so,'
        mistake: |-
          This would work directly after the losses. But “Yet” has already turned to the gains, and the final sentence agrees with those gains.
      - text: 'On balance,'
        correct: true
      - text: 'To be sure,'
        mistake: |-
          This phrase concedes a point to the other side. “Diminish” may catch your eye, but the sentence delivers the writer’s own favorable verdict.
      - text: 'What is more,'
        mistake: |-
          After a list of gains, another seems likely. But the sentence names no further gain; it weighs the ones already listed against the earlier losses.
    rationale: |-
      The passage lists losses (ceremonial settings, some variety) and then gains (income, reputation, new subjects, new painters). The last sentence sets one group against the other, “less to diminish” than “to enlarge,” and gives a verdict.
      “On balance” introduces a judgment reached after weighing both sides. A closing transition may refer to the whole passage, so reread from the top.

  - id: trn-063
    difficulty: medium
    topic: coccolithophore blooms
    passage: |-
      Coccolithophores, single-celled algae covered in chalky plates, can form blooms visible from space. The plates scatter sunlight, so a bloom reduces the light that reaches deeper water. ______ the algae release a sulfur compound that escapes into the air, where it can help clouds form. Organisms too small to see thus affect both sea and sky.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'As a result,'
        mistake: |-
          The two facts sit side by side, but the text gives no sign that dimmer deep water causes the algae to release sulfur. They are separate effects.
      - text: 'Moreover,'
        correct: true
      - text: 'Specifically,'
        mistake: |-
          The chemical detail sounds specific, but it doesn’t explain how the plates scatter sunlight. It concerns a different process in a different place.
      - text: 'Instead,'
        mistake: |-
          The focus moves from water to air, but one effect doesn’t replace the other. The last sentence says that the algae affect both.
    rationale: |-
      The sentence before the blank gives one effect of a bloom, shading the water. The sentence with the blank gives an independent one, helping clouds form. The ending, “both sea and sky,” confirms that two effects are being counted.
      “Moreover” adds a second point to a first. The sentence after the blank’s sentence can be your best clue.

  - id: trn-064
    difficulty: easy
    topic: Morandi’s bottles
    passage: |-
      For decades, Italian artist Giorgio Morandi painted the same dusty bottles and jars, nearly always in quiet shades of gray, cream, and brown. Such a narrow subject might be expected to make for dull art. ______ viewers often find the paintings fascinating, returning again and again to study their small shifts in light and spacing.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        correct: true
      - text: 'Therefore,'
        mistake: |-
          “Therefore” would mean that viewers are fascinated because the art is expected to be dull. Their reaction goes against that expectation.
      - text: 'Furthermore,'
        mistake: |-
          This word would add another reason to expect dull paintings. The sentence changes direction and says that people find them fascinating.
      - text: 'For example,'
        mistake: |-
          Viewers who keep returning to a painting aren’t an example of dull art. They are evidence that the paintings aren’t dull at all.
    rationale: |-
      The key words are “dull” and “fascinating.” The writer grants that Morandi’s subject sounds boring, then reports that viewers react in the opposite way.
      “Nevertheless” shows that something is true in spite of what came before. A phrase like “might be expected” is often a warning that the expectation is about to be overturned.

  - id: trn-065
    difficulty: hard
    topic: Dilmun seals
    passage: |-
      For generations, the merchants of Dilmun, a Bronze Age trading center on Bahrain, absorbed the influence of their Mesopotamian partners, whose gods and heroes left a growing mark on the imagery of Dilmun’s seals. ______ the seals themselves remained overwhelmingly round stamps, quite unlike the cylinders that Mesopotamians rolled across their clay.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'All the while,'
        correct: true
      - text: 'In turn,'
        mistake: |-
          Trade suggests give-and-take, but keeping round stamps was neither a repayment for the borrowing nor its next effect. It was something that didn’t change.
      - text: 'Accordingly,'
        mistake: |-
          If the borrowing had led to anything, it would have been the adoption of cylinders. Holding on to a different shape doesn’t follow from it.
      - text: 'On the contrary,'
        mistake: |-
          The two habits do differ, but this phrase denies the previous statement. The merchants really did borrow imagery; both things were true together.
    rationale: |-
      The first sentence describes a long period of borrowing. The second describes what stayed constant throughout that period: the round shape of the seals.
      “All the while” presents two things as going on together, often with a hint of tension between them. Keep “on the contrary” for cases in which the second statement rejects the first, not those in which both hold.

  - id: trn-066
    difficulty: easy
    topic: permafrost pingos
    passage: |-
      A pingo is an Arctic hill that forms when water trapped underground freezes, expands, and pushes up the soil above it. Though it grows only a little each year, a pingo can become very large. ______ some pingos in northern Canada stand taller than a ten-story building, towering over the flat tundra around them.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Indeed,'
        correct: true
      - text: 'Otherwise,'
        mistake: |-
          “Otherwise” tells what would happen if something weren’t so. The towering Canadian pingos show that the claim about size is true.
      - text: 'In contrast,'
        mistake: |-
          The previous sentence mentions slow growth, but its main point is that pingos can be very large. Ten-story hills agree with that.
      - text: 'Previously,'
        mistake: |-
          The present-tense verb “stand” shows that these pingos are tall today. The sentence doesn’t go back to any earlier time.
    rationale: |-
      The writer says that a pingo “can become very large” and then drives the point home with hills taller than a ten-story building.
      “Indeed” confirms a claim and makes it more forceful. First decide whether the new sentence continues in the same direction or turns around; that alone often removes most of the choices.

  - id: trn-067
    difficulty: medium
    topic: platypus electroreception
    passage: |-
      A platypus hunts with its eyes, ears, and nostrils shut, relying on a bill that senses both electricity and touch. It may locate a shrimp from a short distance by detecting the faint electrical signals of the shrimp’s muscles. ______ it may come upon the animal by direct contact while sweeping its bill through the gravel.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In other words,'
        mistake: |-
          Both sentences involve the bill, but bumping into a shrimp isn’t the same as sensing its electrical signals from a distance.
      - text: 'Consequently,'
        mistake: |-
          To “come upon” something is to find it by chance, so this discovery isn’t a result of having already located the shrimp electrically.
      - text: 'For instance,'
        mistake: |-
          The gravel makes the sentence feel like a concrete illustration, but finding prey by contact can’t be an example of finding it from a distance.
      - text: 'Alternatively,'
        correct: true
    rationale: |-
      The opening says that the bill senses two things, electricity and touch. The next two sentences give one way of finding a shrimp for each sense, and both use “may.”
      These are two possible routes to the same meal, so “alternatively” fits. A repeated “may” or “can” often signals that a writer is laying out options.

  - id: trn-068
    difficulty: hard
    topic: recess timing
    passage: |-
      When recess follows lunch, every minute that a child spends eating is a minute of play forgone, and much food goes uneaten. Scheduling recess first adds no time to the meal and nothing to the menu; it merely leaves children with nothing to hurry toward. ______ a reform that does not touch what is served can alter what is eaten.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In this way,'
        correct: true
      - text: 'By contrast,'
        mistake: |-
          “A reform” can sound like a second, different policy. It is the same one, scheduling recess first, now described in general terms.
      - text: 'Granted,'
        mistake: |-
          “Granted” admits a point that works against the writer. That the schedule changes what children eat is the very point the writer has been building toward.
      - text: 'Beyond that,'
        mistake: |-
          This would introduce a further, separate benefit. But the change in eating is simply the outcome of removing the hurry, which was just described.
    rationale: |-
      Children waste food because they hurry to play. Putting recess first removes the reason to hurry, and that is the mechanism by which eating changes even though the menu doesn’t.
      “In this way” connects a mechanism with its outcome. When a sentence uses a general phrase such as “a reform,” check whether it names something new or something you have already met.

  - id: trn-069
    difficulty: easy
    topic: Haitian Citadelle
    passage: |-
      After Haiti won its independence from France in 1804, the new nation’s leaders feared that French forces would return. General Henri Christophe wanted a stronghold where his army could withstand a long attack. ______ he ordered the construction of the Citadelle, a mountaintop fortress with thick walls and huge storerooms for food.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Regardless,'
        mistake: |-
          “Regardless” would mean that Christophe built the fortress without regard to his wish for a stronghold. That wish was his whole reason for building it.
      - text: 'With this goal in mind,'
        correct: true
      - text: 'On the other hand,'
        mistake: |-
          This phrase brings in an opposing idea, but a thick-walled fortress stocked with food is exactly the kind of place that he wanted.
      - text: 'In a similar case,'
        mistake: |-
          There is only one case here. The Citadelle is the stronghold that Christophe had hoped for, not a second project that resembles it.
    rationale: |-
      The second sentence tells what Christophe wanted, a place where his army could hold out. The third tells what he did to get it: he had a fortress built.
      “With this goal in mind” leads from an aim to an action. After a verb like “wanted” or “hoped,” expect to hear about the steps that the person took.

  - id: trn-070
    difficulty: hard
    topic: microneedle patches
    passage: |-
      A hypodermic needle overcomes the skin’s outer barrier by far overshooting it, and the pain of an injection is largely the price of that excess. Medicated creams spare the nerves, but few large molecules applied in them get past the barrier at all. The tiny projections on a microneedle patch, ______ go just deep enough, and no deeper.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'meanwhile,'
        correct: true
      - text: 'likewise,'
        mistake: |-
          Patches and creams both spare the nerves, but this sentence says that the projections go deep enough, which is exactly what creams fail to do.
      - text: 'for instance,'
        mistake: |-
          A patch sits on the skin as a cream does, but it isn’t an example of a treatment that fails to cross the barrier. It crosses it.
      - text: 'after all,'
        mistake: |-
          This phrase offers a reason for believing the previous statement. The depth that a patch reaches does nothing to explain why creams fall short.
    rationale: |-
      Needles go too deep, creams don’t go deep enough, and microneedles go “just deep enough.” The last sentence sets a third method against the first two.
      “Meanwhile” isn’t only about time: it can also mean “on the other hand,” turning to a case that differs. If the usual contrast words are missing from the choices, look for one with a second meaning.

  - id: trn-071
    difficulty: medium
    topic: return migration
    passage: |-
      Sociologist Lucía Zamora interviewed emigrants who had moved back to their hometown. Some had returned because their businesses abroad failed. Others had prospered and met their savings goals early. Still others, neither richer nor poorer, had come home to care for parents. ______ the interviews suggest that returning is no reliable sign of either success or failure.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          The three groups differ from one another, but the last sentence doesn’t go against them. Their variety is the basis for its conclusion.
      - text: 'In particular,'
        mistake: |-
          This would narrow the focus to one detail about the caregivers. The sentence widens it to cover all the interviews at once.
      - text: 'Likewise,'
        mistake: |-
          After “some,” “others,” and “still others,” you might expect one more group. The sentence offers a conclusion about the groups instead.
      - text: 'Taken together,'
        correct: true
    rationale: |-
      The text lists three groups of returning emigrants: those who failed, those who prospered, and those who did neither. No single group shows that returning is an unreliable sign of success or failure; you need all of them.
      “Taken together” gathers several findings into one conclusion. Watch for a last sentence that steps back from a list.

  - id: trn-072
    difficulty: hard
    topic: Gwendolyn Brooks’s sonnets
    passage: |-
      The sonnet’s exact rhymes imply a world in which things finally come into accord. Writing of Black soldiers who served a segregated nation in World War II, Gwendolyn Brooks had use for the form’s dignity but needed to withhold that assurance. ______ she built the sonnets of “Gay Chaps at the Bar” on sounds that nearly match but do not.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'All the same,'
        mistake: |-
          Writing sonnets despite doubts about the form sounds like a concession. But the sentence is about imperfect rhymes, which act on those doubts instead of ignoring them.
      - text: 'By the same token,'
        mistake: |-
          This introduces a second point that parallels the first. The near rhymes aren’t another need resembling hers; they are her way of meeting the need.
      - text: 'Conversely,'
        mistake: |-
          Near rhymes do differ from the exact rhymes of the opening sentence, but the turn has already been made. This sentence continues from her need to withhold assurance.
      - text: 'For that purpose,'
        correct: true
    rationale: |-
      Exact rhyme suggests that all will come into accord, and Brooks “needed to withhold that assurance.” Sounds that “nearly match but do not” are imperfect rhymes, which keep the sonnet’s shape while denying that comfort.
      The technique serves her aim, so “for that purpose” fits. With abstract prose, work out what each description refers to before you decide how the sentences connect.

  - id: trn-073
    difficulty: easy
    topic: bobtail squid bacteria
    passage: |-
      The Hawaiian bobtail squid hunts at night, when its dark outline could easily be seen against the moonlit water above. Glowing bacteria that live inside the squid, however, make its underside shine about as brightly as the moonlight. ______ predators looking up from below have trouble spotting the squid as it swims past.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nonetheless,'
        mistake: |-
          Glowing might seem likely to expose an animal, but this glow matches the moonlight. The squid is hidden because of it, not in spite of it.
      - text: 'As a result,'
        correct: true
      - text: 'Beforehand,'
        mistake: |-
          The predators have trouble while the squid is glowing. Before the glow began, its dark outline would have been easy to see.
      - text: 'Similarly,'
        mistake: |-
          The predators aren’t doing anything like what the bacteria do. The sentence reports an effect of the glow instead of a matching case.
    rationale: |-
      The bacteria make the squid’s underside as bright as the moonlit water behind it, which erases its dark outline. That is why predators have trouble seeing it.
      “As a result” joins a cause to its effect. To check, put “because” in front of the earlier sentence and see whether the two make sense as one.

  - id: trn-074
    difficulty: medium
    topic: Teotihuacan apartments
    passage: |-
      In many ancient Mesoamerican cities, masonry homes with plastered walls were the privilege of a small elite. Teotihuacan, in central Mexico, had an elite too, along with some of the region’s largest monuments. Most of its ordinary residents, ______ lived in solid apartment compounds with plastered walls, open patios, and drains.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'likewise,'
        mistake: |-
          The word “too” and the repeated plastered walls suggest similarity. But elsewhere only the elite had such homes, while at Teotihuacan ordinary people did.
      - text: 'therefore,'
        mistake: |-
          Having an elite and large monuments doesn’t explain good housing for everyone else. The opening sentence would lead you to predict the opposite.
      - text: 'though,'
        correct: true
      - text: 'for example,'
        mistake: |-
          Ordinary residents aren’t members of the elite, and their apartments aren’t monuments, so the sentence illustrates neither of the things just mentioned.
    rationale: |-
      In other cities, only the elite had fine homes. Teotihuacan had an elite as well, so you would expect the same pattern. Instead, its ordinary residents lived in solid, plastered compounds.
      “Though” marks that break from the pattern. When two sentences repeat a detail, such as plastered walls, check whether it belongs to the same kind of people in each.

  - id: trn-075
    difficulty: hard
    topic: Kufic calligraphy
    passage: |-
      Early Qur’ans written in the stately, angular script known as Kufic can seem indifferent to a reader’s needs, but their pages presuppose a particular kind of reader. ______ they assume one who already knows the text by heart and can do without the dots, often omitted, that distinguish otherwise identical letters.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Moreover,'
        mistake: |-
          “They assume” sounds like a second thing that the pages do. But it repeats “presuppose” and identifies the same reader, so no separate point is added.
      - text: 'Specifically,'
        correct: true
      - text: 'Instead,'
        mistake: |-
          This might follow “indifferent to a reader’s needs,” but the first sentence has already made that turn. The new sentence agrees that a particular reader is presupposed.
      - text: 'In turn,'
        mistake: |-
          “In turn” marks the next link in a chain of effects. Assuming a reader who knows the text isn’t an effect of the presupposition; it is the presupposition.
    rationale: |-
      The first sentence ends by pointing to “a particular kind of reader” without saying what kind. The second fills the gap: someone who already knows the text by heart.
      “Specifically” introduces the exact identity of something just referred to in general terms. When the previous sentence has two clauses, link the transition to the one that carries its main point.
