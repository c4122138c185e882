subskill: Form, Structure, and Sense
questions:
  - id: fss-026
    difficulty: hard
    topic: aphid endosymbionts
    passage: |-
      Aphids cannot thrive on plant sap alone. That the bacteria housed in the insects’ cells, their genomes stripped of many genes that free-living species require, ______ to manufacture the amino acids sap lacks suggests how strongly natural selection has favored the partnership.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'continuing'
        mistake: |-
          Spotting “suggests” may convince you that no other verb is needed. But “suggests” belongs to the whole sentence, and the clause beginning with “That” needs its own.
      - text: 'having continued'
        mistake: |-
          This sounds like more description to go with “their genomes stripped.” It leaves “the bacteria” without a verb, since “housed” only tells where they live.
      - text: 'which continue'
        mistake: |-
          After a comma, “which” feels natural. It turns these words into an aside, though, so the opening clause never says what the bacteria do.
      - text: 'continue'
        correct: true
    rationale: |-
      The subject of “suggests” is an entire clause: “That the bacteria…continue to manufacture the amino acids.” Such a clause needs its own subject and full verb. “Housed” and “stripped” merely describe nouns, so the blank must supply the verb for “the bacteria.”
      When a sentence opens with “That,” try reading it as “The fact that,” and expect two verbs: one inside the clause and one after it.

  - id: fss-027
    difficulty: easy
    topic: Fujian tulou
    passage: |-
      In the mountains of China’s Fujian Province stand huge earthen homes known as tulou, many of them shaped like rings. A single tulou often ______ enough rooms for dozens of families, all of whom share the open courtyard at its center.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'contain'
        mistake: |-
          The first sentence discusses many homes, but this one is about “a single tulou.” A singular subject can’t take the plural verb “contain.”
      - text: 'contains'
        correct: true
      - text: 'have contained'
        mistake: |-
          These buildings have stood a long time, which may make this tense appealing. “Have,” however, goes with plural subjects, and only one tulou is meant.
      - text: 'are containing'
        mistake: |-
          “Are” would match “rooms” or “families,” but those nouns come after the verb and aren’t its subject. The subject is one building.
    rationale: |-
      Ask what has the rooms: “a single tulou.” The word “single” tells you that the subject is singular, so the verb must be the singular “contains.”
      If an unfamiliar noun doesn’t show whether it is singular or plural, use the words around it, such as “a,” “single,” or “its,” to decide.

  - id: fss-028
    difficulty: medium
    topic: museum free admission
    passage: |-
      The admission fees that a large art museum collects at its entrance may cover only a small fraction of the institution’s annual budget. Even so, a director who proposes abolishing ______ so that anyone can visit for free must first persuade the board that the lost income can be replaced.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'it'
        mistake: |-
          The nearest nouns, “budget” and “fraction,” are singular. Abolishing a budget wouldn’t make visits free, though; the director wants to abolish the fees.
      - text: 'them'
        correct: true
      - text: 'that'
        mistake: |-
          “That” could point back to “admission,” but “admission” only describes the kind of fees. The noun being replaced is the plural “fees.”
      - text: 'this'
        mistake: |-
          In conversation, “this” often gestures at a whole idea. Here the pronoun must stand for the particular things being abolished, and they are plural.
    rationale: |-
      Ask what would have to be abolished for visits to be free: “the admission fees.” That noun is plural, so the pronoun is “them.” The singular nouns in between (“museum,” “entrance,” “fraction,” “budget”) aren’t what the director wants to end.
      Identify a pronoun’s noun by meaning rather than by closeness, then put the noun in the blank to confirm it.

  - id: fss-029
    difficulty: hard
    topic: tuatara growth
    passage: |-
      Growth can continue for three decades in the tuatara, the last survivor of an ancient reptile lineage. Long as the bones of this New Zealand native may take to reach ______ breeding years, which can extend beyond the age of one hundred, leave ample time for producing offspring.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its final dimensions, its'
        mistake: |-
          “This New Zealand native” sits nearest the blank and suits the second pronoun. But the things taking a long time to reach full size are “the bones.”
      - text: 'their final dimensions, their'
        mistake: |-
          Matching pronouns sound consistent, but the only plural that the second “their” could sensibly repeat is “bones,” and bones don’t breed. The animal is singular throughout.
      - text: 'their final dimensions, its'
        correct: true
      - text: 'its final dimensions, their'
        mistake: |-
          This gets both owners backward, giving the dimensions to the singular animal and letting the plural “years” pull the second pronoun into the plural.
    rationale: |-
      The two pronouns have different owners. In the opening clause, which means “although the bones may take a long time,” the bones reach “their” final dimensions. The breeding years belong to the animal, called “the tuatara” and “this New Zealand native,” so they are “its” breeding years.
      A possessive agrees with the owner, not the thing owned. Find the owner afresh for each pronoun.

  - id: fss-030
    difficulty: easy
    topic: Nabataean cisterns
    passage: |-
      The Nabataeans, who built the desert city of Petra, were experts at saving rainwater. In the cliffs around the city, there ______ dozens of cisterns, or storage tanks, that workers carved from solid rock about two thousand years ago.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'is'
        mistake: |-
          “There is” turns up before plurals in casual speech, but in writing the verb must match the noun that follows, “dozens of cisterns.”
      - text: 'was'
        mistake: |-
          The ancient setting may draw you to a past-tense verb. “Was” is singular, however, and the sentence is about many cisterns.
      - text: 'are'
        correct: true
      - text: 'has been'
        mistake: |-
          The tanks have existed for centuries, but “has” needs a singular subject. “The city” can’t serve, because it only helps describe the location.
    rationale: |-
      In a sentence built on “there is” or “there are,” the subject comes after the verb. Here it is “dozens of cisterns,” which is plural, so the verb is “are.”
      Flip such a sentence around to hear the agreement: “Dozens of cisterns are in the cliffs around the city.”

  - id: fss-031
    difficulty: hard
    topic: Persian yakhchals
    passage: |-
      Ice destined for Persia’s yakhchals, storehouses topped by thick domes, was made on winter nights in shallow pools flanked by tall walls. Because the pools lay open to the sky, the shade the ______ but it kept each night’s ice from melting before workers could collect it.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'walls’ cast was less complete than the domes’,'
        mistake: |-
          The comparison is right, but “cast” isn’t a noun that the walls own. It is a verb: the sentence means “the shade that the walls cast.”
      - text: 'walls cast was less complete than the domes,'
        mistake: |-
          With no noun after “domes,” a plain plural looks safe. It makes the sentence compare shade with the domes themselves instead of with their shade.
      - text: 'walls’ cast was less complete than the domes,'
        mistake: |-
          This puts the apostrophe where your eye expects one, before another word. But the walls perform an action, while the domes possess something: their shade.
      - text: 'walls cast was less complete than the domes’,'
        correct: true
    rationale: |-
      Two words have been left unstated. Restore them: “the shade *that* the walls cast was less complete than the domes’ *shade*.” Now you can see that “walls” is the subject of the verb “cast” and takes no apostrophe, while “domes’” owns the omitted noun and needs one.
      Decide on apostrophes by asking what is owned, since the next word on the page can mislead you.

  - id: fss-032
    difficulty: medium
    topic: dragonfly prey interception
    passage: |-
      A hunting dragonfly aims not at its prey but at the spot where the prey will be. One slow-motion video, which Aino Korhonen still shows to her students, illustrates the point: by the time the targeted gnat reached the edge of the pond, the dragonfly ______ into position there.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'has already swerved'
        mistake: |-
          “Has” fits with the present-tense “shows” and “illustrates.” After the colon, though, “reached” moves the account into the past, and the swerve came earlier still.
      - text: 'will already have swerved'
        mistake: |-
          This form often follows “by the time,” but only for a future deadline, as in “by the time the gnat reaches.” This gnat already “reached” the edge.
      - text: 'had already swerved'
        correct: true
      - text: 'is already swerving'
        mistake: |-
          A video can be narrated in the present, but this clause has committed to the past with “reached.” The two verbs must share a time frame.
    rationale: |-
      The passage starts in the present, but the blank belongs with “by the time the targeted gnat reached,” which is in the past. The dragonfly’s move was complete before that past moment, so it takes the past perfect, “had already swerved.”
      When a passage mixes tenses, take your cue from the verb that the blank is directly timed against.

  - id: fss-033
    difficulty: hard
    topic: marathon round-number finishes
    passage: |-
      Trivial though ______ may seem to spectators, the few seconds’ difference between marathon times just under four hours and times just over can drive exhausted runners to sprint the final yards—hence the clusters of finishes recorded slightly ahead of round numbers.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'they'
        mistake: |-
          “The few seconds” sounds like the thing that seems trivial, which invites a plural. But “seconds’” is only a possessive attached to the real subject, “difference.”
      - text: 'those'
        mistake: |-
          “Those” might seem to anticipate the final yards or the round numbers. The contrast, though, is that one thing, a tiny difference, looks trivial yet makes runners sprint.
      - text: 'it'
        correct: true
      - text: 'these'
        mistake: |-
          Looking ahead to the two kinds of “times” makes a plural attractive. Those nouns sit inside a “between” phrase that merely specifies which difference is meant.
    rationale: |-
      This pronoun comes before the noun it stands for. The thing that seems trivial but drives runners to sprint is “the few seconds’ difference.” The apostrophe shows that “seconds’” is a possessive, so the core noun is the singular “difference,” and the pronoun is “it.”
      When a sentence opens with a pattern like “Trivial though…,” look forward to the main subject before choosing the pronoun.

  - id: fss-034
    difficulty: easy
    topic: bulbous ship bows
    passage: |-
      Many cargo ships have a rounded bulb that juts forward just below the waterline. As a ship moves, this bulb ______ a wave that partly cancels the one made by the rest of the hull, allowing the vessel to use less fuel.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'creates'
        correct: true
      - text: 'create'
        mistake: |-
          “Create” would go with the “cargo ships” of the first sentence, but the thing making the wave in this sentence is just one bulb.
      - text: 'are creating'
        mistake: |-
          The action does continue while the ship moves, but “are” is a plural helping verb and can’t follow the singular “this bulb.”
      - text: 'have created'
        mistake: |-
          This may echo “ships have” from the opening. The subject has since changed to “this bulb,” and “this bulb have” doesn’t agree.
    rationale: |-
      The subject sits right before the blank: “this bulb.” It is singular, so it needs the singular verb “creates,” matching the pattern of “a ship moves” and “a wave that partly cancels.”
      For a quick test, replace the subject with “it” or “they.” You would say “it creates,” never “it create.”

  - id: fss-035
    difficulty: medium
    topic: audiobook narration
    passage: |-
      Recording a long novel can take an audiobook narrator several weeks. Chief among the challenges posed by such extended projects ______ the need to keep dozens of characters’ voices consistent, so many narrators save short clips of each voice for reference.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'are'
        mistake: |-
          “Projects are” sounds right, but both “projects” and “challenges” belong to the introductory phrase beginning with “among.” Neither one can be the subject.
      - text: 'is'
        correct: true
      - text: 'have been'
        mistake: |-
          Looking ahead to “dozens of characters’ voices” could suggest a plural. Those words only explain what the need is; “need” itself is singular.
      - text: 'were'
        mistake: |-
          “Posed” may look like a past-tense cue, but it simply describes the challenges. “Were” is also plural, while just one need is being named.
    rationale: |-
      This sentence runs in reverse order. Turned around, it reads, “The need to keep…voices consistent is chief among the challenges.” The subject is the singular “need,” so “is” agrees with it.
      A noun that follows a preposition such as “among” or “by” isn’t the subject. If those are the only nouns before the verb, look after it.

  - id: fss-036
    difficulty: hard
    topic: Srivijaya sea lanes
    passage: |-
      Ships sailing between India and China once spent months in Southeast Asian ports waiting for the monsoon winds to reverse. Srivijaya, an empire based on Sumatra, had rivals with harbors of their own, but for centuries the ______ frequented most, and the fees collected there enriched its rulers.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'empires were the ones the ships’ crews'
        mistake: |-
          “Empires were” agrees neatly, but only one empire is being discussed, as “its rulers” confirms. “Were” agrees with the unstated word “harbors.”
      - text: 'empires’ were the ones the ships’ crews'
        mistake: |-
          A possessive is needed, and the plural verb may suggest a plural owner. The harbors are plural, but they belong to a single empire, Srivijaya.
      - text: 'empire’s were the ones the ships’ crews'
        correct: true
      - text: 'empire’s were the ones the ship’s crews'
        mistake: |-
          The first possessive is right, but “ship’s” assigns all the crews to one vessel. The text describes many ships making the voyage over centuries.
    rationale: |-
      The sentence contrasts the rivals’ harbors with Srivijaya’s without repeating the noun: “the empire’s *harbors* were the ones…” There is one empire, so the form is “empire’s,” odd as it looks beside “were.” The crews belong to many ships, so that form is “ships’.”
      A possessive can act as a subject by itself, and the verb then agrees with the noun that was left out.

  - id: fss-037
    difficulty: medium
    topic: spiny mouse skin regeneration
    passage: |-
      Most mammals heal deep wounds by forming scars. African spiny mice, whose fragile skin tears away in a predator’s grip and lets the animals escape, ______ the lost tissue almost perfectly, replacing even its hair follicles and glands.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'regrowing'
        mistake: |-
          This pairs smoothly with “replacing,” and the sentence seems to have verbs already. But “tears” and “lets” belong to “skin,” leaving the mice with none.
      - text: 'to regrow'
        mistake: |-
          “Escape to regrow” sounds like a purpose, but the comma after “escape” closes the aside. “African spiny mice to regrow” isn’t a sentence.
      - text: 'having regrown'
        mistake: |-
          “Having regrown” could introduce something that the mice do next, but no main verb ever arrives, so the result is a fragment.
      - text: 'regrow'
        correct: true
    rationale: |-
      Lift out the clause between the commas, from “whose” to “escape.” What remains is “African spiny mice ______ the lost tissue almost perfectly.” That needs a main verb, and “regrow” is the only form that can be one.
      Verbs inside a “whose” or “which” clause don’t count toward the main sentence, so set the clause aside before you decide.

  - id: fss-038
    difficulty: easy
    topic: Benin brass plaques
    passage: |-
      During the 1500s and 1600s, artists in the West African kingdom of Benin made hundreds of brass plaques for the royal palace. They first shaped each design in wax and then ______ it with clay to form a mold for the melted metal.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'covered'
        correct: true
      - text: 'cover'
        mistake: |-
          The present tense suits general instructions, but this sentence reports what particular artists did centuries ago, and its first verb is “shaped.”
      - text: 'will cover'
        mistake: |-
          “Then” signals a later step, which can feel like the future. Both steps, however, were finished hundreds of years before this text was written.
      - text: 'are covering'
        mistake: |-
          This agrees with “they,” but it describes work going on right now. The artists in question were active in the 1500s and 1600s.
    rationale: |-
      The dates and the verbs “made” and “shaped” all place the action in the past. The blank gives the next step in the same process, so it should be in the past tense too: they “shaped” the design and then “covered” it.
      Keep verbs in the same tense when they describe a series of steps from the same period.

  - id: fss-039
    difficulty: hard
    topic: congestion pricing
    passage: |-
      What makes the tolls a city collects under a congestion pricing plan effective against gridlock, as many an economist has observed, is less ______ timed to coincide with the hours when each additional car imposes the longest delay on everyone else.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its size than its being'
        mistake: |-
          “City,” “plan,” and the verb “is” all suggest a singular. But the things made effective, which have a size and are timed, are “the tolls.”
      - text: 'their size than they’re being'
        mistake: |-
          “They’re being timed” sounds fine alone, but it is a full clause. “Less…than” must compare “their size” with another noun phrase, so a possessive is required.
      - text: 'its size than it’s being'
        mistake: |-
          Both pronouns are singular although they stand for “tolls,” and “it’s” means “it is,” which inserts a clause where a phrase parallel to “size” belongs.
      - text: 'their size than their being'
        correct: true
    rationale: |-
      First find the owner. The sentence explains what makes “the tolls” effective, so the pronouns are plural. Next, “less…than” compares two features of the tolls: “their size” and “their being timed” to rush hour. “Being timed” works as a noun here, so it takes a possessive.
      An “-ing” phrase can be owned, as in “I appreciate your helping.” Use the parallel phrase to identify the form you need.

  - id: fss-040
    difficulty: easy
    topic: lactase persistence
    passage: |-
      Most mammals stop making lactase, the enzyme that breaks down milk sugar, soon after infancy. About a third of humans, though, keep making it for life. Able to drink fresh milk without discomfort, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'a genetic trait called lactase persistence is found in these people.'
        mistake: |-
          The trait explains the ability, but putting it right after the comma says that a genetic trait can drink a glass of milk.
      - text: 'lactase persistence is the name of a genetic trait in these people.'
        mistake: |-
          The people are mentioned, but too late. The opening description attaches to “lactase persistence,” which isn’t something that can drink or feel discomfort.
      - text: 'the name for the genetic trait of these people is lactase persistence.'
        mistake: |-
          This defines the term accurately, but its subject is “the name,” so the sentence claims that a name is able to drink milk.
      - text: 'these people have a genetic trait called lactase persistence.'
        correct: true
    rationale: |-
      The sentence opens with a description: “Able to drink fresh milk without discomfort.” Ask who is able to do that. The answer is “these people,” so those words must come directly after the comma.
      An opening description attaches to the subject that follows it. Read the two together and check that they make sense literally.

  - id: fss-041
    difficulty: medium
    topic: Nicodemus homesteaders
    passage: |-
      Black homesteaders from Kentucky founded Nicodemus, Kansas, in 1877. Timber was so scarce on the surrounding prairie that many of the ______ were dugouts cut into the earth, though buildings of local limestone soon rose along the streets.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'town’s earliest families homes'
        mistake: |-
          “Town’s” is right, but one apostrophe isn’t enough. The homes belonged to the families, so “families” has to be possessive as well.
      - text: 'towns’ earliest families’ homes'
        mistake: |-
          “Many of the” may lead you to expect plural towns, but “many” counts the homes. The text concerns a single town, Nicodemus.
      - text: 'town’s earliest families’ homes'
        correct: true
      - text: 'town’s earliest family’s home’s'
        mistake: |-
          This adds an apostrophe to every noun. The homes own nothing, and “many of the…were dugouts” calls for the ordinary plural “homes.”
    rationale: |-
      Unpack the phrase from the end: the homes of the earliest families of the town. There is one town, so write “town’s.” There are several families, so write “families’.” The homes possess nothing and stay a plain plural.
      In a chain of nouns, ask two questions about each: does it own what follows, and is there one or more than one?

  - id: fss-042
    difficulty: hard
    topic: franchise consistency
    passage: |-
      A fast-food chain promises the same meal at every location. It is this predictability, more than any of the flavors on offer, that the criteria by which the head office judges each franchise, down to the placement of a pickle, ______ travelers away from unfamiliar diners.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'safeguard and that, analysts say, lures'
        correct: true
      - text: 'safeguards and that, analysts say, lures'
        mistake: |-
          Predictability does the luring, but it doesn’t safeguard anything; it is what gets safeguarded. The first verb’s subject is “criteria,” the plural of “criterion.”
      - text: 'safeguard and that, analysts say, lure'
        mistake: |-
          Matching verbs look parallel, but these have different subjects. “And that” starts a second clause about “this predictability,” which is singular and needs “lures.”
      - text: 'safeguards and that, analysts say, lure'
        mistake: |-
          Each verb follows the nearest noun, “pickle” or “analysts.” Both nouns are inside interruptions, and the true subjects, “criteria” and “predictability,” have the opposite numbers.
    rationale: |-
      Two “that” clauses follow “It is this predictability.” In the first, predictability is the object: the criteria *safeguard* it. “Criteria” is plural, despite having no final “s.” In the second, predictability is the subject: it *lures* travelers.
      Clauses joined by “and” needn’t share a subject. Turn each into a short sentence of its own before choosing its verb.

  - id: fss-043
    difficulty: easy
    topic: lithops leaf windows
    passage: |-
      Lithops, small plants native to southern Africa, grow almost completely buried in the ground. Their thick leaves ______ translucent tips, which act like windows and let sunlight reach the green tissue hidden below the surface of the soil.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'has'
        mistake: |-
          “Has” would be right for one leaf or one plant, but the subject here is “their thick leaves,” which names more than one.
      - text: 'is having'
        mistake: |-
          “Is” doesn’t agree with the plural “leaves,” and the “-ing” form makes a permanent feature of the plants sound like a passing event.
      - text: 'has had'
        mistake: |-
          The plants have long had this feature, but the helping verb “has” is singular. “Leaves has had” fails to agree in number.
      - text: 'have'
        correct: true
    rationale: |-
      The subject of the sentence is “their thick leaves.” Because “leaves” is plural, the verb must be the plural “have.” The other forms all begin with a singular verb, “has” or “is.”
      When a verb has two words, check the first one, since that is the word that must agree with the subject.

  - id: fss-044
    difficulty: hard
    topic: Berenice Abbott’s New York
    passage: |-
      Berenice Abbott’s photographs of 1930s New York preserve storefronts and tenements that have long since vanished. She worked urgently, aware that the buildings then standing before her camera, by the time generations not yet born came to wonder about them, ______ to towers like those that now crowd Manhattan.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'had given way'
        mistake: |-
          “By the time…came” usually calls for “had.” But this is what Abbott foresaw while the buildings were still standing; she couldn’t be aware that they had already gone.
      - text: 'would have given way'
        correct: true
      - text: 'will have given way'
        mistake: |-
          This captures a prediction, but one made from the present. Abbott’s prediction is reported in the past, with “worked” and “came,” so “will” must become “would.”
      - text: 'have given way'
        mistake: |-
          This matches “have long since vanished” and “now crowd.” The blank, however, is part of what Abbott knew in the 1930s and is timed against “came.”
    rationale: |-
      The blank reports what Abbott expected. From her position in the 1930s, the buildings were still standing, and their disappearance lay in the future, to be completed before later generations wondered about them. A future completion seen from the past takes “would have.”
      Try voicing the thought directly (“They will have given way by then”), and then shift “will” to “would” to report it.

  - id: fss-045
    difficulty: medium
    topic: Tongan maritime chiefdom
    passage: |-
      Centuries before Europeans entered the Pacific, the chiefdom that united Tonga’s scattered islands, with fleets of double-hulled canoes carrying goods and envoys over hundreds of miles, extended ______ influence as far as Fiji and Samoa, becoming one of the region’s great powers.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its'
        correct: true
      - text: 'their'
        mistake: |-
          “Islands,” “fleets,” and “envoys” are all closer to the blank, but the thing that extended influence and became a great power is the singular “chiefdom.”
      - text: 'it’s'
        mistake: |-
          The number is right, and apostrophes often mark possession. “It’s,” though, means “it is,” and “extended it is influence” makes no sense.
      - text: 'they’re'
        mistake: |-
          This contraction of “they are” can’t show whose influence is meant, and it is plural even though the sentence describes one chiefdom.
    rationale: |-
      Strip the sentence to its core: “the chiefdom…extended ______ influence.” The influence belongs to one chiefdom, so the singular possessive “its” is needed. All the plural nouns in between are only part of the description.
      Settle two things in order: whether the owner is singular or plural, and whether you need a possessive or a contraction.

  - id: fss-046
    difficulty: hard
    topic: hermit crab vacancy chains
    passage: |-
      Hermit crabs that find an empty shell too large for them sometimes wait beside it, lined up by size. Set in motion by the arrival of a crab big enough to claim the vacancy and, though hours in the making, often over within seconds, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'the waiting crabs’ exchange of shells leaves each participant with a roomier home.'
        correct: true
      - text: 'the waiting crabs exchange shells, leaving each participant with a roomier home.'
        mistake: |-
          Crabs can be “set in motion,” so this works at first. But the description continues, and crabs can’t be “hours in the making” or “over within seconds.”
      - text: 'the exchange’s participants each end up with a roomier home than they had before.'
        mistake: |-
          The right idea, “exchange,” comes early, but only as a possessive. The subject is “participants,” and they aren’t what is over within seconds.
      - text: 'each shell in the exchange passes to a waiting crab in need of a roomier home.'
        mistake: |-
          Shells do move during the swap, and one might even be said to be made. A shell, however, is an object and can’t be “over.”
    rationale: |-
      Read the whole opening description. The subject must be something “set in motion,” “hours in the making,” and “over within seconds.” Only an event fits all three. In “the waiting crabs’ exchange,” the subject is “exchange,” and “crabs’” merely tells whose it is.
      A possessive after the comma isn’t automatically wrong. Find the noun that it leads to, and test that noun against every part of the modifier.

  - id: fss-047
    difficulty: easy
    topic: island dwarf elephants
    passage: |-
      Large animals stranded on islands often become smaller over many generations. Elephants that once lived on Sicily, for example, stood only about three feet tall. Their small size probably allowed them ______ on the island’s limited supply of food.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'survived'
        mistake: |-
          The past tense matches “lived” and “stood,” but this sentence already has its main verb, “allowed.” A second one can’t directly follow “them.”
      - text: 'to survive'
        correct: true
      - text: 'surviving'
        mistake: |-
          An “-ing” form follows some expressions, as in “kept them surviving,” but “allowed them” has to be completed by a verb with “to.”
      - text: 'survive'
        mistake: |-
          The bare verb would work after “let them” or “helped them.” “Allowed” means much the same thing but requires “to” before the verb.
    rationale: |-
      The sentence already has a subject and a main verb: “Their small size…allowed.” The blank tells what the elephants were allowed to do, and English expresses that with the pattern “allow someone to do something.” So the answer is “to survive.”
      Once you have found the main verb, ask which form naturally completes it.

  - id: fss-048
    difficulty: medium
    topic: roundabout adoption
    passage: |-
      Proposals to replace traffic signals with roundabouts often meet local resistance. Only after a town’s first roundabout has been open for a year or so ______ the objections raised during the planning process typically give way to approval.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'does'
        mistake: |-
          “Roundabout,” “year,” and “process” are all singular, but none of them is what gives way. The verb’s subject is the plural “objections.”
      - text: 'do'
        correct: true
      - text: 'has'
        mistake: |-
          “Has” echoes “has been open” and seems to pair with “raised.” But “raised” only describes the objections; the helping verb must go with “give.”
      - text: 'have'
        mistake: |-
          This agrees with “objections,” but it can’t combine with the verb that follows. “Have” would need “given,” and the sentence says “give way.”
    rationale: |-
      Starting with “Only after” puts a helping verb ahead of the subject. In normal order, the clause reads, “The objections…do typically give way to approval.” The subject is plural, and the main verb is “give,” so the helper is “do.”
      Restore the usual order, then check the helping verb against both the subject and the verb it helps.

  - id: fss-049
    difficulty: hard
    topic: Sigiriya water gardens
    passage: |-
      At the foot of Sri Lanka’s Sigiriya rock lies a fifth-century royal garden beneath whose surface, unnoticed by the visitor who pauses to watch a fountain bubble after a heavy rain, ______ the gravity-fed water system’s original conduits, a network that still works without a single pump.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'runs'
        mistake: |-
          “Garden,” “surface,” and “system’s” all suggest a singular verb. But “surface” is the object of “beneath,” and “system’s” is a possessive leading to the true subject, “conduits.”
      - text: 'has run'
        mistake: |-
          This tense suits something that has lasted since the fifth century, but “has” is singular. “Network,” beyond the subject, only renames the plural “conduits.”
      - text: 'is running'
        mistake: |-
          After the mention of rain, you may picture water running. “Water” only describes the system, however, and the plural “conduits” can’t take “is.”
      - text: 'run'
        correct: true
    rationale: |-
      The clause beginning “beneath whose surface” is inverted, so its subject follows the blank. Move past the possessive “system’s” to the noun it leads to: “conduits.” In normal order, “the…conduits run” beneath the garden’s surface.
      A sentence can be inverted twice. The earlier verb “lies” agrees with “garden,” but each clause has its own subject, and you must locate it separately.

  - id: fss-050
    difficulty: medium
    topic: auxetic foams
    passage: |-
      Unlike ordinary cushioning materials, auxetic foam grows thicker when stretched. The tiny cells that make up a block of the foam are responsible: ______ walls, which are folded inward at rest, open outward in every direction when the block is pulled.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their'
        correct: true
      - text: 'its'
        mistake: |-
          “Foam” and “block” are nearby and singular, but the colon explains why the cells are responsible. The folded walls belong to those many cells.
      - text: 'they’re'
        mistake: |-
          “They’re walls” could start a clause, but the sentence goes on to the verb “open,” which needs “walls” as its subject. A possessive must come first.
      - text: 'it’s'
        mistake: |-
          Expanded, this reads “it is walls…open outward,” which isn’t grammatical. It also uses a singular pronoun to refer to the plural “cells.”
    rationale: |-
      The words before the colon say that the tiny cells are responsible, and the words after it explain how: the cells’ walls unfold. Since the owner is the plural “cells,” the blank needs the plural possessive “their.”
      Replace the pronoun with a possessive noun, such as “the cells’ walls,” to check both the meaning and the number.
