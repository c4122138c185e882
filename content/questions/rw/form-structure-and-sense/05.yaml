subskill: Form, Structure, and Sense
questions:
  - id: fss-101
    difficulty: hard
    topic: shipworm digestion
    passage: |-
      Termites digest wood with the help of microbes that live in their guts. By contrast, because the bacteria that supply many of ______ home in the gills, far from any food, the shipworm, a wood-boring relative of clams and mussels, must transport those enzymes through the body before they can be of use.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their digestive enzymes make their'
        mistake: |-
          Every animal named before the blank is plural, so “their digestive enzymes” sounds natural. But “by contrast” leaves termites behind, and the enzymes are supplied to the singular “shipworm.”
      - text: 'its digestive enzymes make its'
        mistake: |-
          The first pronoun correctly anticipates “the shipworm,” but the second needn’t match it. The home in the gills belongs to the bacteria, and “bacteria” is plural.
      - text: 'their digestive enzymes make its'
        mistake: |-
          This treats “bacteria” as singular and the animal receiving the enzymes as plural. It’s the other way around: many bacteria live inside the one shipworm.
      - text: 'its digestive enzymes make their'
        correct: true
    rationale: |-
      Replace each pronoun with its noun: the bacteria that supply many of *the shipworm’s* enzymes make *the bacteria’s* home in the gills. “The shipworm” is singular and takes “its”; “bacteria” is plural and takes “their.”
      A pronoun in an opening clause can point forward to a noun you haven’t reached yet, so finish the sentence before you decide.

  - id: fss-102
    difficulty: medium
    topic: Kuk Swamp agriculture
    passage: |-
      Farming arose independently in the highlands of New Guinea. Buried in the waterlogged soil of Kuk Swamp, beneath ground that was once set aside for a tea research station, ______ the remains of a system of earthen mounds on which people were growing crops more than six thousand years ago.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'lies'
        mistake: |-
          “Soil,” “ground,” and “station” are all singular, but each is part of the opening description of a location. None of them is the subject.
      - text: 'has lain'
        mistake: |-
          Looking past the blank, you may have settled on “system.” That noun follows “of” and only describes the plural “remains,” which can’t take “has.”
      - text: 'is lying'
        mistake: |-
          The remains form one archaeological site, which makes a singular verb tempting. Grammatically, though, “remains” is plural: we say “the remains are,” not “the remains is.”
      - text: 'lie'
        correct: true
    rationale: |-
      The sentence tells you where something is buried before it tells you what. Turn it around: “The remains of a system of earthen mounds ______ buried in the waterlogged soil.” The subject is the plural “remains,” so the verb is “lie.”
      When a sentence opens with a location, look for the subject after the verb and skip any “of” phrase attached to it.

  - id: fss-103
    difficulty: easy
    topic: Green Book travel guides
    passage: |-
      First published in 1936 by postal worker Victor Hugo Green, the *Green Book* helped Black Americans travel safely during segregation. The guide listed ______ could count on being welcomed.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'hotel’s and restaurant’s where motorists'
        mistake: |-
          An apostrophe doesn’t make a noun plural. The hotels and restaurants are simply the places listed, and nothing in the sentence belongs to them.
      - text: 'hotels and restaurants where motorists'
        correct: true
      - text: 'hotels and restaurants where motorists’'
        mistake: |-
          The businesses are spelled correctly, but “motorists’” would need to own something. It is followed by the verb “could count,” so it’s a plain subject.
      - text: 'hotels’ and restaurants’ where motorist’s'
        mistake: |-
          This makes all three nouns possessive. Ask “the hotels’ what?” or “the motorist’s what?” and you’ll find that the sentence gives no answer.
    rationale: |-
      The guide listed more than one hotel and more than one restaurant, and more than one motorist used it. None of these nouns owns anything in the sentence, so all three are plain plurals.
      Before you accept an apostrophe on a noun, find the thing that is owned. If there isn’t one, leave the apostrophe out.

  - id: fss-104
    difficulty: hard
    topic: migrant remittances
    passage: |-
      Money from abroad can be scarce just when a country needs it most, but there is an important exception. Motivated more by loyalty to family than by hope of profit and therefore, unlike those of foreign investors, seldom discouraged by news of a recession or natural disaster, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'migrants often make larger transfers during a crisis at home.'
        mistake: |-
          Migrants can certainly be motivated by loyalty. But they would be unlike “foreign investors,” not unlike “those of foreign investors,” a phrase that refers to things investors have or make.
      - text: 'the value of migrants’ transfers often rises during a crisis at home.'
        mistake: |-
          The right noun appears, but only after “of.” The subject is “value,” which can’t be motivated by loyalty and doesn’t match the plural “those.”
      - text: 'migrants’ transfers often increase during a crisis at home.'
        correct: true
      - text: 'migrants’ home countries often receive larger transfers during a crisis.'
        mistake: |-
          This subject is plural, as “those” requires, but it makes the receiving countries the ones motivated by family loyalty and compares them with investors’ countries.
    rationale: |-
      Everything in the long opener must describe the subject that follows it. “Motivated” and “discouraged” could describe people or their actions, but “unlike those of foreign investors” settles the matter: “those” stands for a plural thing that investors also make. Migrants’ *transfers* are unlike the *transfers* of investors.
      Test your subject against every part of an opening modifier, including a comparison tucked inside it.

  - id: fss-105
    difficulty: easy
    topic: Greek statue polychromy
    passage: |-
      The marble statues of ancient Greece look white today, but many were once painted in vivid reds and blues. Examining the statues with ultraviolet lamps and microscopes, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'traces of the original paint have been found by conservators.'
        mistake: |-
          The conservators are mentioned, but too late. With “traces” right after the comma, bits of paint seem to be operating the lamps and microscopes.
      - text: 'the original paint has left traces for conservators to find.'
        mistake: |-
          Paint is what the examination reveals. Making it the subject says that the paint itself is examining the statues, which is impossible.
      - text: 'the discovery of traces of paint has been made by conservators.'
        mistake: |-
          A discovery is the result of examining something. It can’t do the examining, so it can’t be the subject that the opening phrase describes.
      - text: 'conservators have been able to find faint traces of the original paint.'
        correct: true
    rationale: |-
      Ask who is “examining the statues with ultraviolet lamps and microscopes.” Only people can do that, so “conservators” must be the subject that comes right after the comma.
      When a sentence opens with an “-ing” phrase, the doer of that action should be the very next thing named.

  - id: fss-106
    difficulty: medium
    topic: foraminifera climate records
    passage: |-
      Each consisting of a single cell, foraminifera build shells out of material drawn from seawater. Long after these organisms have settled into the sediment that blankets the ocean floor, the chemistry of a sample of ______ shells can reveal how warm the water once was.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its'
        mistake: |-
          “Ocean floor,” “chemistry,” and “sample” are singular and close by, and “foraminifera” may look singular too. But the shells were built by “these organisms,” a plural.
      - text: 'it’s'
        mistake: |-
          The apostrophe may suggest ownership, but this word means “it is.” “A sample of it is shells can reveal” doesn’t form a sentence.
      - text: 'their'
        correct: true
      - text: 'they’re'
        mistake: |-
          This points to the plural organisms, as it should, but it means “they are.” The word before “shells” has to show whose shells are sampled.
    rationale: |-
      Whose shells are they? The text says that foraminifera build them and then calls the builders “these organisms.” That plural owner takes the possessive “their.”
      Don’t match a pronoun to the nearest noun. Find the real owner, and if its number is unfamiliar, use clues such as the plural verb “build.”

  - id: fss-107
    difficulty: hard
    topic: electric knifefish signals
    passage: |-
      A glass knifefish senses its surroundings by means of an electric field that oscillates at a steady rate. When two such fish meet and the frequency of one lies too close to the ______ cause prompt the animals to shift their frequencies apart, a behavior known as the jamming avoidance response.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'other’s, the distortions the competing signals'
        correct: true
      - text: 'other’s, the distortions the competing signals’'
        mistake: |-
          “The signals’ cause” looks like an ordinary possessive phrase. Here, though, “cause” is a verb: the signals cause distortions. Its subject takes no apostrophe.
      - text: 'others, the distortions the competing signals'
        mistake: |-
          With no noun after it, “others” seems to need no apostrophe. But there is just one other fish, and the comparison is with that fish’s frequency.
      - text: 'others’, the distortions the competing signal’s'
        mistake: |-
          A possessive is needed before the comma, but only two fish meet, so it must be singular. “Signal’s” also wrongly turns the subject of “cause” into an owner.
    rationale: |-
      One fish’s frequency lies close to the other’s *frequency*. The repeated noun is dropped, but the singular possessive stays.
      Next, restore a missing “that”: “the distortions *that* the competing signals cause prompt the animals to shift.” “Cause” is a verb, so “signals” is a plain plural. Decide on apostrophes from each word’s job in the sentence, since the next word can mislead you.

  - id: fss-108
    difficulty: easy
    topic: year without a summer
    passage: |-
      In 1815, the eruption of Mount Tambora in Indonesia sent a haze of sunlight-blocking particles around the globe. The following June, snow ______ on parts of New England, and 1816 became known as the year without a summer.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'falling'
        mistake: |-
          “Snow falling on parts of New England” paints a picture but makes no complete statement. An “-ing” word needs a helper such as “was” to be a main verb.
      - text: 'fell'
        correct: true
      - text: 'to fall'
        mistake: |-
          A verb with “to” works after a phrase like “snow began.” Alone, it leaves the subject “snow” without any verb that says what happened.
      - text: 'having fallen'
        mistake: |-
          This sounds like the past, but it only sets up background for another action. “And” then joins an unfinished phrase to a complete clause.
    rationale: |-
      The comma and “and” join two clauses, each of which needs a subject and a main verb. The second has “1816 became.” The first has the subject “snow” and needs the verb “fell.”
      To test a verb form, read its clause alone and see whether it could stand as a sentence.

  - id: fss-109
    difficulty: hard
    topic: superfluid helium
    passage: |-
      Boiling helium abruptly stops bubbling when cooled to about two degrees above absolute zero. Any disparity among the temperatures of the liquid’s various regions now promptly cancels ______ at work in an ordinary pot of water.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'themselves out, so different are the rules governing a superfluid’s heat flow from those'
        mistake: |-
          “Temperatures” and “regions” pull your ear toward a plural. Both sit inside prepositional phrases, though, and the thing that cancels out is a single “disparity.”
      - text: 'itself out, so different are the rules governing a superfluid’s heat flow from that'
        mistake: |-
          “That” appears to stand for the neighboring “heat flow,” but rules can’t sensibly be compared with a flow. The pronoun has to repeat the plural “rules.”
      - text: 'themselves out, so different are the rules governing a superfluid’s heat flow from that'
        mistake: |-
          Each pronoun here matches a nearby noun, “regions” or “heat flow.” The nouns that they really replace, “disparity” and “rules,” have the opposite numbers.
      - text: 'itself out, so different are the rules governing a superfluid’s heat flow from those'
        correct: true
    rationale: |-
      A “-self” pronoun here refers to the subject, and the subject is the singular “disparity”: any disparity cancels *itself* out.
      The second pronoun completes a comparison between the rules for a superfluid and the *rules* at work in a pot of water, so it is the plural “those.” With two pronouns in a choice, trace each separately to the noun that it replaces.

  - id: fss-110
    difficulty: medium
    topic: Sofonisba Anguissola’s self-portraits
    passage: |-
      Renaissance painter Sofonisba Anguissola appears in one self-portrait holding a book, in another at an easel, and in a third at a keyboard. Displaying these accomplishments in pictures that could be sent to potential patrons ______ an effective way for a young noblewoman to build a reputation.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'were'
        mistake: |-
          “Patrons” comes just before the blank, but the patrons aren’t “an effective way” of doing anything. They only receive the pictures.
      - text: 'have been'
        mistake: |-
          This plural verb fits “these accomplishments,” which may look like the subject. That phrase is really the object of “displaying”: it tells what was displayed.
      - text: 'was'
        correct: true
      - text: 'are'
        mistake: |-
          The present tense echoes “appears,” and the plural echoes “pictures.” But the subject is one activity, displaying, and it can’t take a plural verb.
    rationale: |-
      What was “an effective way” to build a reputation? The answer is the act of *displaying*. An “-ing” phrase used as a subject names one activity, so it takes the singular “was,” however many plural nouns it contains.
      Try replacing the whole phrase with “it”: “It was an effective way.”

  - id: fss-111
    difficulty: hard
    topic: bombardier beetle spray
    passage: |-
      Naturalists who had watched bombardier beetles with the unaided eye took the insects’ scalding spray for a continuous jet, but recordings revealed hundreds of pulses per second in some species. Should a toad seize one of these beetles, then, the valve that proved to regulate the pulses ______ shut repeatedly before the attacker has so much as flinched.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'will have snapped'
        correct: true
      - text: 'would have snapped'
        mistake: |-
          “Should” makes “would have” sound right, but that form imagines a past that didn’t happen. It would go with “had a toad seized” and “had flinched.”
      - text: 'had snapped'
        mistake: |-
          The snapping does come before the flinch, but “had” places it before a moment in the past. This attack is only a future possibility.
      - text: 'snapped'
        mistake: |-
          This matches “took,” “revealed,” and “proved,” which report past research. The blank belongs to a prediction about an attack that hasn’t yet occurred.
    rationale: |-
      “Should a toad seize” means “if a toad seizes,” so the second sentence looks ahead to a possible event. “Before the attacker has…flinched” sets a deadline within that event. An action completed by a future deadline takes the future perfect, “will have snapped.”
      Take your tense from the clauses that frame the action. The nearby “proved” merely says how the valve was identified.

  - id: fss-112
    difficulty: easy
    topic: spotlight effect
    passage: |-
      A student who spills juice on her shirt may worry all day that everyone is staring. Behind this worry ______ a common error called the spotlight effect, the tendency to overestimate how much others notice us.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'is'
        correct: true
      - text: 'are'
        mistake: |-
          The words after the blank may seem to list two things, but “the tendency” just explains the one error. A single error can’t take “are.”
      - text: 'were'
        mistake: |-
          The spill has already happened, so a past form may tempt you. But “were” is plural, and you wouldn’t say “a common error were behind this worry.”
      - text: 'have been'
        mistake: |-
          A worry that lasts all day might suggest this tense, but the subject “a common error” is singular and would need “has,” not “have.”
    rationale: |-
      This sentence puts its verb before its subject. In the usual order it reads, “A common error ______ behind this worry.” One error takes the singular verb “is.”
      If a sentence starts with a word like “behind” or “under” and no subject appears before the blank, look just after it.

  - id: fss-113
    difficulty: medium
    topic: Vasa warship
    passage: |-
      Raised from Stockholm’s harbor 333 years after it sank on its first voyage, the *Vasa* was built to impress as well as to fight. Nowhere among the warship’s hundreds of carved lions, warriors, and sea creatures ______ the Swedish king’s desire to awe his rivals more apparent than on the towering stern.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'is'
        correct: true
      - text: 'are'
        mistake: |-
          A list of plural carvings leads right up to the blank, but the whole list follows “among.” It says where to look and isn’t the subject.
      - text: 'were'
        mistake: |-
          The ship’s history invites a past tense, and “rivals” sits next to “more apparent.” Yet what is apparent is the king’s “desire,” which can’t take a plural verb.
      - text: 'have been'
        mistake: |-
          This would agree with “hundreds,” a word inside the opening phrase. The sentence doesn’t claim that hundreds of carvings have been apparent; it describes one desire.
    rationale: |-
      An opening negative such as “nowhere” pushes the subject behind the verb. Straighten out the sentence: “The Swedish king’s desire to awe his rivals ______ nowhere more apparent than on the towering stern.” “Desire” is singular, so “is” agrees with it.
      Expect the same reversal after “never,” “rarely,” and “not only.”

  - id: fss-114
    difficulty: hard
    topic: giraffe blood pressure
    passage: |-
      To drive blood up their necks, giraffes maintain pressures about twice as high as those typical of mammals. The thickening that such pressures produce over the years in the main pumping chambers of the animals’ hearts, however, appears not to bring with ______ from refilling properly between beats, as often happens in people with hypertension.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'it any scarring that would keep them'
        correct: true
      - text: 'them any scarring that would keep them'
        mistake: |-
          After “pressures,” “years,” “chambers,” and “hearts,” “with them” sounds smooth. In this expression, though, the pronoun repeats whatever does the bringing, and that is the singular “thickening.”
      - text: 'it any scarring that would keep it'
        mistake: |-
          You may be picturing a single heart, but the text mentions only plural “chambers” and “hearts.” A second “it” would mean that the thickening refills between beats.
      - text: 'them any scarring that would keep it'
        mistake: |-
          Both pronouns point to the wrong noun. This has the chambers bringing the scarring and the thickening doing the refilling, when the sentence means the reverse.
    rationale: |-
      Strip the sentence down: “The thickening…appears not to bring with ______ any scarring.” In “bring with it,” the pronoun refers to the subject, and “thickening” is singular.
      Then ask what refills between beats. The pumping *chambers* do, so the second pronoun is “them.” Pronouns a few words apart can have different antecedents; check each by putting its noun back in.

  - id: fss-115
    difficulty: medium
    topic: team brainstorming
    passage: |-
      People tend to feel more creative in groups, but experiments suggest that they are mistaken. Because ______ members must wait for turns to speak and may forget ideas in the meantime, a brainstorming team usually finds itself outperformed by the same number of individuals working alone.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its'
        correct: true
      - text: 'their'
        mistake: |-
          The earlier “groups” makes a plural tempting, but this sentence explains what happens to one team because of that team’s own members. “Finds itself” confirms the singular.
      - text: 'it’s'
        mistake: |-
          The number is right, but the apostrophe makes this a contraction. Expand it and you get “because it is members must wait,” which breaks down.
      - text: 'they’re'
        mistake: |-
          This echoes “they are” in the first sentence, and it means exactly that. “Members” needs a possessive in front of it, not another subject and verb.
    rationale: |-
      The members belong to “a brainstorming team,” which isn’t named until after the comma. The text treats the team as one unit (“finds itself”), so the possessive is the singular “its,” with no apostrophe.
      When a pronoun comes at the start of a sentence, check the subject of the main clause before reaching back to an earlier sentence.

  - id: fss-116
    difficulty: easy
    topic: Shaker furniture
    passage: |-
      In the 1800s, members of the religious communities known as Shakers made furniture that was plain, sturdy, and light. When they swept a room, they ______ their chairs on wooden pegs along the wall and left the floor clear.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'hang'
        mistake: |-
          The present tense can describe a habit, but this habit belongs to the 1800s. “Hang” clashes with “swept” and “left” in the same sentence.
      - text: 'will hang'
        mistake: |-
          This puts the action in the future, although the sweeping that goes with it took place in the nineteenth century and is described in the past tense.
      - text: 'are hanging'
        mistake: |-
          You can easily picture chairs hanging in a museum today, but “they” means the Shakers of the 1800s, whose action isn’t going on right now.
      - text: 'hung'
        correct: true
    rationale: |-
      “In the 1800s” sets the time, and the verbs on both sides of the blank, “swept” and “left,” are in the past tense. Hanging up the chairs was part of the same routine, so it takes the past tense “hung.”
      Keep the tense steady unless something in the text signals a change in time.

  - id: fss-117
    difficulty: hard
    topic: deposit insurance
    passage: |-
      Government guarantees of deposits have made bank runs rare. Economists caution, however, that the complacency such guarantees, by relieving the ordinary saver of any need to monitor a bank’s conduct, ______ the very risks that put deposits in danger in the first place.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'foster among customers encourage'
        mistake: |-
          “Foster” correctly goes with “guarantees,” but “encourage” has been matched to the neighboring “customers.” What encourages the risks is the singular “complacency.”
      - text: 'fosters among customers encourages'
        mistake: |-
          “Complacency” is the subject of the second verb only. It doesn’t foster anything; it is fostered by the “guarantees,” which need a plural verb.
      - text: 'foster among customers encourages'
        correct: true
      - text: 'fosters among customers encourage'
        mistake: |-
          This pairs the subjects and verbs in order of appearance, or matches each verb to the nearest noun. In nested clauses, the inner subject, “guarantees,” gets its verb first.
    rationale: |-
      One clause is nested inside another, with “that” left out. Restore it and drop the interruption: “the complacency *that* such guarantees foster among customers encourages the very risks.”
      The plural “guarantees” takes “foster,” and the singular “complacency” takes “encourages.” When two subjects arrive before any verb, pair them with their verbs from the inside out.

  - id: fss-118
    difficulty: easy
    topic: lake seiches
    passage: |-
      A seiche is a slow wave that rocks back and forth across a lake, much like a wave in a bathtub. Pushed toward one shore by a strong, steady wind, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'scientists can watch the lake’s water pile up and then flow back.'
        mistake: |-
          This reads smoothly by itself, but after the opening phrase it says that the scientists are the ones being blown toward the shore.
      - text: 'the lake’s water piles up and then flows back when the air calms.'
        correct: true
      - text: 'the lake’s depth increases there until the water flows back.'
        mistake: |-
          The lake is mentioned, but the subject is “depth.” Wind can’t push a measurement toward the shore; it pushes the water itself.
      - text: 'calmer weather allows the lake’s piled-up water to flow back again.'
        mistake: |-
          Calm weather does release the water, but placing it after the comma makes the weather the thing that a strong wind pushed ashore.
    rationale: |-
      The opening phrase describes something that is “pushed toward one shore” by the wind. In a seiche, that is the lake’s water, so “the lake’s water” has to be the subject.
      Check a modifier by turning it into a sentence with each subject: “The water is pushed toward one shore” is the one that makes sense.

  - id: fss-119
    difficulty: medium
    topic: pictorialist soft focus
    passage: |-
      Around 1900, the photographers known as pictorialists set out to prove that a camera could make art. By using special lenses to soften a ______ hoped to give the finished print the atmosphere of a charcoal drawing.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'scenes’ outlines, the movement’s members'
        mistake: |-
          The outlines do belong to something, but the “a” before the blank allows only one scene. An apostrophe after the “s” marks a plural owner.
      - text: 'scene’s outlines, the movement’s members'
        correct: true
      - text: 'scene’s outlines, the movements’ members'
        mistake: |-
          There were many members, which makes a plural possessive tempting. The apostrophe shows the number of the owner, however, and pictorialism was a single movement.
      - text: 'scene’s outlines, the movement’s members’'
        mistake: |-
          The first two apostrophes are right, but the third has no job. The members are the subject of “hoped” and don’t possess anything here.
    rationale: |-
      Rephrase each pair with “of”: the outlines *of a scene* and the members *of the movement*. Each owner is singular, so each takes an apostrophe and then “s.” “Outlines” and “members” own nothing and stay plain plurals.
      Place an apostrophe according to how many owners there are, not how many things they own.

  - id: fss-120
    difficulty: hard
    topic: Métis cart brigades
    passage: |-
      In the mid-1800s, Métis traders carried furs across the northern plains in carts made entirely of wood and hide. The carts gathered at the Red River Settlement each summer and ______ south to St. Paul in long brigades, their axles left ungreased lest prairie dust clog them, announced their approach with a shriek audible for miles.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'were driven'
        mistake: |-
          “The carts gathered…and were driven” sounds complete, but then “announced” is left dangling after a comma, with no conjunction to attach it to the other verbs.
      - text: 'drove'
        mistake: |-
          This seems parallel to “gathered” if you take that word for a main verb. The sentence would then run into a third verb, “announced,” without an “and” before it.
      - text: 'driven'
        correct: true
      - text: 'would be driven'
        mistake: |-
          “Would” suits something that happened each summer, but it creates a main verb. The subject already has one waiting on the far side of the interruption about axles.
    rationale: |-
      The main verb comes late: “The carts…announced their approach.” No conjunction precedes “announced,” so the earlier words must be describing the carts, as in “the carts *that were* gathered at the settlement and driven south.” The participle “driven” matches “gathered.”
      An “-ed” word after a noun isn’t always its main verb. Read to the period before deciding.

  - id: fss-121
    difficulty: easy
    topic: aircraft winglets
    passage: |-
      Air swirling off the ends of an airplane’s wings creates drag and wastes fuel. On the wings of many airliners ______ small upturned tips called winglets, which reduce this drag and allow the planes to fly farther.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'is'
        mistake: |-
          Each wing has one tip, but the sentence speaks of “tips” in the plural. “Small upturned tips is on the wings” doesn’t agree.
      - text: 'was'
        mistake: |-
          This verb is singular and in the past tense. The subject, “tips,” is plural, and the text describes how airliners are built today.
      - text: 'are'
        correct: true
      - text: 'has been'
        mistake: |-
          Winglets have been in use for years, so this tense may appeal to you. But “has” goes with one thing, and the subject names several.
    rationale: |-
      Ask what is on the wings. The answer, “small upturned tips,” is the subject, even though it follows the blank. It’s plural, so the verb is “are.”
      Reading the sentence with its subject first makes agreement easy to hear: “Small upturned tips are on the wings of many airliners.”

  - id: fss-122
    difficulty: hard
    topic: gift card spending
    passage: |-
      In principle, one dollar is as good as another. That shoppers nonetheless part with gift card money more readily than with their wages probably owes less to ______ having been assigned, unlike those hard-won earnings, to a mental account reserved for treats.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their being careless by nature than to their'
        mistake: |-
          Repeating “their” makes the comparison sound balanced, but it would mean that the shoppers or their wages were assigned to the account for treats. The singular “money” was.
      - text: 'their being careless by nature than to it’s'
        mistake: |-
          Before a verb form like “having,” a contraction can look right. Spell it out, though, and “to it is having been assigned” is ungrammatical.
      - text: 'they’re being careless by nature than to its'
        mistake: |-
          “They’re being careless” would be fine as a sentence of its own. Here it follows the preposition “to,” which needs a noun phrase rather than a clause.
      - text: 'their being careless by nature than to its'
        correct: true
    rationale: |-
      After “owes less to,” the phrases “being careless” and “having been assigned” act as nouns, so each takes a possessive, as in “my being late.”
      The plural shoppers might be careless: “their.” The thing assigned to an account for treats, unlike wages, is the singular gift card money: “its.” Parallel phrases need the same form, but they can have different owners.

  - id: fss-123
    difficulty: medium
    topic: horseshoe crab blood
    passage: |-
      For decades, drug manufacturers have used an extract of horseshoe crab blood to screen their products for contamination. The speed with which the extract clots and its sensitivity to even a trace of bacterial toxin ______ it a hard standard for any substitute to match.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'makes'
        mistake: |-
          “Speed” and “sensitivity” are each singular, but “and” joins them into one plural subject. It’s easy to lose the first while reading about the second.
      - text: 'make'
        correct: true
      - text: 'has made'
        mistake: |-
          The tense suits “for decades,” but “has” agrees with only a single thing, such as the nearby “trace” or “toxin.” Two qualities form the subject.
      - text: 'is making'
        mistake: |-
          This would agree with “the extract,” which is the subject of “clots” only. The main verb belongs to the extract’s speed and sensitivity together.
    rationale: |-
      Clear away the describing phrases and the sentence reads, “The speed…and its sensitivity…______ it a hard standard.” Two different qualities joined by “and” form a plural subject, so the verb is “make.”
      When a subject is long, scan it for an “and” that links two main nouns before you choose a singular verb.

  - id: fss-124
    difficulty: hard
    topic: pterosaur launch
    passage: |-
      Most birds’ takeoffs are two-legged jumps, a method that may limit how heavy a flying bird can be. The giant ______ suggest, were four-limbed vaults, which could explain how several species of these reptiles got airborne despite standing nearly as tall as giraffes.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'pterosaurs, analyses of the animals’ forelimbs'
        mistake: |-
          “The giant pterosaurs” looks like a normal subject until you reach its verb. Without an apostrophe, the sentence claims that the reptiles themselves “were four-limbed vaults.”
      - text: 'pterosaurs’, analyses of the animals’ forelimbs'
        correct: true
      - text: 'pterosaur’s, analyses of the animal’s forelimbs'
        mistake: |-
          These possessives agree with each other, but both are singular. The sentence goes on to refer to “several species of these reptiles,” so the owners must be plural.
      - text: 'pterosaurs, analyses of the animals forelimbs’'
        mistake: |-
          This puts the only apostrophe on “forelimbs,” which own nothing. The animals possess the forelimbs, and the pterosaurs possess the takeoffs being described.
    rationale: |-
      Skip the interruption and ask what “were four-limbed vaults.” The pterosaurs’ *takeoffs* were, in contrast with birds’ takeoffs. The noun is understood from the first sentence, leaving the plural possessive “pterosaurs’” to stand as the subject. The forelimbs belong to the same plural owners: “animals’.”
      If a subject can’t logically be what the verb says it is, check for a possessive with an omitted noun.

  - id: fss-125
    difficulty: easy
    topic: Rapa Nui rock gardens
    passage: |-
      Farmers on the windy Pacific island of Rapa Nui once covered their sweet potato plots with broken rocks. The rocks may look like obstacles to farming, but ______ helped the crops by holding moisture in the soil.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'it'
        mistake: |-
          The singular “farming” comes just before the blank, but farming isn’t what held in the moisture. The sentence is about the rocks, which are plural.
      - text: 'they'
        correct: true
      - text: 'that'
        mistake: |-
          “That” points to a single thing or idea. Here it would suggest that looking like obstacles helped the crops, when the rocks themselves did.
      - text: 'one'
        mistake: |-
          This would single out one rock from all those covering the plots. The text is describing what the rocks did as a group.
    rationale: |-
      The sentence contrasts how the rocks look with what the rocks actually did. The pronoun in the blank stands for “the rocks,” so it must be the plural “they.”
      To choose a pronoun, first say the sentence with the noun in its place, and then match that noun’s number.
