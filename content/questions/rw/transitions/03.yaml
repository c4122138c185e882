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
      The feeling that a word is on the tip of one’s tongue presents itself as a glimpse into memory, yet its intensity is no guarantee that the word being pursued is the right one. ______ memory need hold no candidate whatsoever, to judge from reports of the feeling by people quizzed about facts that experimenters have fabricated.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'That is,'
        mistake: |-
          Both sentences say that the feeling can mislead, but pursuing a wrong word and having no word to pursue are different failures. The second goes beyond the first.
      - text: 'Consequently,'
        mistake: |-
          That the word may be wrong doesn’t prove that there may be no word. The second claim rests on its own evidence, the quizzes about fabricated facts.
      - text: 'For that matter,'
        correct: true
      - text: 'Even so,'
        mistake: |-
          After “no guarantee,” this would introduce something in the feeling’s favor. Having the feeling about a made-up fact is another mark against its reliability.
    rationale: |-
      The first sentence says that the feeling doesn’t guarantee the right word. The second extends the doubt: it doesn’t guarantee any word at all. “For that matter” adds a related point to which the same remark applies, often a more sweeping one.
      To separate extension from restatement, ask whether the first sentence could be true while the second was false. Here it could.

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
      A bee orchid that lures a male bee with a counterfeit of female scent gains nothing until the same insect is deceived again. So instructive is the first disappointment that its victims commonly abandon the whole patch. ______ they spare the orchid a cost of honest dealing, for a well-rewarded bee lingers, squandering pollen on the donor’s own flowers and those of its kin.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Worse still,'
        mistake: |-
          Losing the bees looks bad, and “cost” and “squandering” keep up the gloom. But that cost falls on plants that reward bees; the orchid is spared it.
      - text: 'To that end,'
        mistake: |-
          This would mean that the bees act with the aim of helping the orchid. They leave because they have been disappointed, and the benefit is accidental.
      - text: 'Failing that,'
        mistake: |-
          This introduces what happens if the previous thing doesn’t. The orchid benefits when the bees do abandon the patch, not when they fail to.
      - text: 'In so doing,'
        correct: true
    rationale: |-
      Departing bees seem like a loss for the orchid. But bees that stay waste pollen on the same plant and its relatives, so by leaving, the disappointed bees do the orchid a favor. One act has a second, unintended effect, which is what “in so doing” expresses.
      Keep track of whom each phrase describes. Here the negative words apply to honest plants, not to the orchid.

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
      Those who lament what commerce did to Madhubani painting, which women in India began transferring from walls to paper for sale in the 1960s, are mourning a changelessness that never existed. ______ the earlier muralists had no buyers’ whims to accommodate. It takes no buyer to alter images that are periodically plastered over and painted afresh from memory.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'After all,'
        mistake: |-
          Having no buyers is a reason to think that the old art stayed the same. That supports the mourners, whereas this phrase would have to support the writer.
      - text: 'Granted,'
        correct: true
      - text: 'In other words,'
        mistake: |-
          “Never existed” and “no buyers” are both negative, but they say different things. One denies that the art was stable, and the other suggests why it might have been.
      - text: 'What is more,'
        mistake: |-
          This would add a second point against the mourners. The muralists’ freedom from buyers is a point on the mourners’ side, which the last sentence then answers.
    rationale: |-
      The writer holds that the art was always changing. The muralists’ having no buyers to please favors the opposite view, that it was stable before commerce. The last sentence answers that point: repainting from memory changes images anyway. The middle sentence is therefore a concession, marked by “granted.”
      A rebuttal doesn’t always begin with “but.” Work out which side each sentence helps.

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
      A round stamp seal of the kind made in Dilmun, a Bronze Age trading center on Bahrain, need not betray the presence of a Dilmunite wherever it is unearthed, so readily did such objects change hands. ______ a colony of Dilmunites quick to adopt their Mesopotamian hosts’ cylinder seals could have flourished for generations and left excavators none the wiser.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Conversely,'
        correct: true
      - text: 'For instance,'
        mistake: |-
          The colony does show that seals can mislead, but an example of the first sentence would be a Dilmun seal with no Dilmunite. This is Dilmunites with no Dilmun seal.
      - text: 'In other words,'
        mistake: |-
          Both sentences warn against trusting seals, but about different errors: seeing Dilmunites who weren’t there and missing Dilmunites who were. Neither statement contains the other.
      - text: 'Consequently,'
        mistake: |-
          That Dilmun’s seals reached other owners doesn’t establish that Dilmunites could go undetected. That possibility depends on a separate habit, their adopting foreign seals.
    rationale: |-
      Reduce each sentence to its skeleton. The first says that there can be Dilmun seals without Dilmunites. The second says that there can be Dilmunites without Dilmun seals. The same two terms have traded places, and “conversely” introduces a statement turned around in this way.
      A reversal needn’t involve disagreement or any obvious opposites. Look at what is present and what is absent in each case.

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
      Children often discard less food when recess precedes lunch, supposedly because exercise sharpens appetite, though the explanation may lie wholly in their having nothing left to hurry toward. ______ a recess spent sitting motionless indoors ought to empty just as many plates as one spent running, a result that would astonish the schedule’s advocates were it ever obtained.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In that case,'
        correct: true
      - text: 'After all,'
        mistake: |-
          Equal results from sitting and running would be good evidence for the hurry explanation. But no such result has been obtained, so it can’t be offered as support.
      - text: 'Even so,'
        mistake: |-
          A motionless recess clashes with the exercise theory, but the previous sentence ends on a rival theory. Equal results are exactly what that rival predicts.
      - text: 'By contrast,'
        mistake: |-
          Sitting differs from exercising, but that comparison lies within the second sentence. The sentence as a whole develops the idea just proposed instead of opposing it.
    rationale: |-
      The first sentence ends with a possibility: children eat more only because they aren’t rushing off to play. If that is right, exercise is irrelevant, and a motionless recess should work equally well. “Ought to” and “were it ever obtained” mark this as a prediction, which “in that case” introduces.
      Distinguish evidence for a hypothesis from an untested consequence of it.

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
      Microneedle patches, which deposit a vaccine no deeper than the skin, tend to be regarded as a concession to the squeamish, their comfort presumably purchased at some cost in potency. The muscle that a conventional needle reaches, ______ has long been the standard destination on largely practical grounds, its immune sentinels being sparse beside those of the layers pierced along the way.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'however,'
        correct: true
      - text: 'after all,'
        mistake: |-
          Muscle’s being “the standard destination” seems to justify doubts about patches. But it is standard for practical reasons and has fewer immune cells than skin, which undercuts those doubts.
      - text: 'accordingly,'
        mistake: |-
          This would mean that muscle is preferred because it gives a more potent response. The sentence credits practical convenience and says that skin is richer in immune cells.
      - text: 'likewise,'
        mistake: |-
          The patch is presumed to be weak because it is shallow. The second sentence doesn’t match that presumption with another; it gives facts that make shallowness an advantage.
    rationale: |-
      The first sentence reports an assumption: vaccine delivered to the skin must be less potent. The second seems at first to agree, but it says that muscle is used for practical reasons and has fewer “immune sentinels” than the layers above it, meaning the skin. That undermines the assumption, so “however” fits.
      A sentence’s decisive information may sit in its final phrase.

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
      A poem’s form is most eloquent when it shares its subject’s predicament, and Gwendolyn Brooks’s “Gay Chaps at the Bar” concerns Black soldiers to whom a nation’s promises were at best approximately kept. ______ these sonnets by a famously exacting technician default on the form’s own central pledge, line after line arriving at a sound that falls just short of rhyme.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          An exacting poet’s missing her rhymes sounds unexpected, but that tension stays inside the second sentence. The first sentence gives you every reason to expect such rhymes.
      - text: 'Unfortunately,'
        mistake: |-
          “Default” and “falls just short” sound like faults. By the writer’s opening standard they are a success, since the form suffers what the soldiers suffer.
      - text: 'In other words,'
        mistake: |-
          Both sentences involve broken promises, but the first concerns the poems’ subject and the second their rhymes. The description of the rhymes is new information.
      - text: 'Fittingly,'
        correct: true
    rationale: |-
      The writer says that form works best when it shares its subject’s situation. The soldiers received promises that were only approximately kept, and the sonnets promise rhyme but deliver it only approximately. The form suits the subject, which is what “fittingly” points out.
      Judge an apparent flaw by the standard that the passage sets, since that standard may make it a virtue.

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
      Scribes’ eventual adoption of vowel signs, and of consistent dots to distinguish otherwise identical letters, made it possible to recover the exact wording of the Qur’an from the page alone. ______ a manuscript in the stately script known as Kufic was perfectly legible to just those readers who could most easily have done without it.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'As a result,'
        mistake: |-
          “Perfectly legible” sounds like the effect of the new marks. But the page is legible only to people who hardly need it, which is the problem that the marks solved.
      - text: 'Until then,'
        correct: true
      - text: 'By then,'
        mistake: |-
          This places the situation at the point when the marks had been adopted. Once the page alone was enough, legibility was no longer limited to readers who knew the text.
      - text: 'Indeed,'
        mistake: |-
          This would strengthen the claim that the page alone was enough. A page useful only to those who already know its words is the opposite of that.
    rationale: |-
      Readers who “could most easily have done without” a manuscript are those who knew the text by heart. A page legible to “just those readers” can’t be read from its marks alone. The sentence must describe the time before the dots and vowel signs were adopted, so “until then” fits.
      Work out whether a sentence describes the problem or the solution before placing it in time.
