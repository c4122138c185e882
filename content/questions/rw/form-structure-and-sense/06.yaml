subskill: Form, Structure, and Sense
questions:
  - id: fss-126
    difficulty: medium
    topic: Haida formline design
    passage: |-
      Swelling, tapering bands outline the ravens and whales in Haida art. In the decades since art historian Bill Holm, who had examined hundreds of Northwest Coast works, called these bands “formlines” in a 1965 book, the term that he chose for a tradition that was already centuries old ______ standard among scholars and carvers alike.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'has become'
        correct: true
      - text: 'had become'
        mistake: |-
          This echoes “had examined,” which describes Holm’s research before 1965. The term caught on after his book appeared, in a period that reaches the present.
      - text: 'was becoming'
        mistake: |-
          The nearby “chose” and “was” pull you toward the past, but they only describe the term. The main clause covers all the decades from 1965 until now.
      - text: 'would become'
        mistake: |-
          This looks ahead from a past moment and could follow “in the decades after.” “Since” does the opposite, looking back on those decades from the present.
    rationale: |-
      Trim the sentence to its frame: “In the decades since…Bill Holm…called these bands ‘formlines,’ the term…______ standard.” “Since” marks a period that began in the past and continues now, which calls for the present perfect, “has become.”
      Past-tense verbs in describing clauses have their own time frames. Find the time marker that belongs to the verb you are choosing.

  - id: fss-127
    difficulty: hard
    topic: Penny Black postage
    passage: |-
      Britain’s Penny Black, issued in 1840, had a short career. The red ink postal clerks used to cancel the stamp ______ both hard to see and so easy to remove that a thrifty correspondent could send the same stamp twice, officials in 1841 introduced a red stamp to be canceled in black.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'proved'
        mistake: |-
          “The red ink…proved” sounds complete, and that’s the trouble. Another complete clause, “officials…introduced a red stamp,” follows with only a comma between them.
      - text: 'had proved'
        mistake: |-
          The ink did fail before officials acted, so the tense is appealing. But this is a main-verb form, and it creates a comma splice at “twice.”
      - text: 'having proved'
        correct: true
      - text: 'which proved'
        mistake: |-
          “Which” makes the verb part of a relative clause, stranding “the red ink” with neither a verb nor a participle to connect it to the sentence.
    rationale: |-
      The main clause comes last: “officials in 1841 introduced a red stamp.” Only a comma precedes it, so the long opening can’t be another independent clause. “The red ink…having proved both hard to see and…easy to remove” is a noun plus a participle, a phrase that gives the reason for the change.
      Check the far end of a sentence before giving its first noun a main verb.

  - id: fss-128
    difficulty: medium
    topic: rural broadband
    passage: |-
      Running fiber-optic cable to widely scattered farmhouses is expensive, and large internet providers have often declined to do it. Already owning the poles and employing the line crews that such a project requires, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'broadband networks have been built by some rural electric cooperatives instead.'
        mistake: |-
          The cooperatives appear, but too late. The subject is “broadband networks,” which don’t own poles or employ anyone to work on them.
      - text: 'some rural electric cooperatives’ solution has been to build broadband networks.'
        mistake: |-
          The right word is near the comma, but it’s a possessive. The subject is “solution,” and a solution can’t employ line crews.
      - text: 'it has made sense for some rural electric cooperatives to build broadband networks.'
        mistake: |-
          The meaning is easy to guess, but the subject is an empty “it,” which gives “owning” and “employing” nothing to describe.
      - text: 'some rural electric cooperatives have stepped in to build broadband networks of their own.'
        correct: true
    rationale: |-
      Ask who already owns the poles and employs the line crews. The answer is the electric cooperatives, so they must be the subject of the clause that follows the comma.
      An opening “-ing” phrase attaches to the subject of the main clause. Mentioning the right noun later, or only as a possessive, leaves the phrase dangling.

  - id: fss-129
    difficulty: easy
    topic: sociable weaver nests
    passage: |-
      In southern Africa’s Kalahari Desert, a single tree may hold what looks like an entire haystack. Small birds called sociable weavers build ______ enormous shared nests from dry grass, and the thick walls keep the chambers inside warm on cold nights.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their'
        correct: true
      - text: 'its'
        mistake: |-
          “Its” shows possession by one thing, such as the tree. The builders of these nests are “small birds,” a plural noun.
      - text: 'they’re'
        mistake: |-
          This sounds the same as the word you need but means “they are.” “Weavers build they are enormous shared nests” makes no sense.
      - text: 'it’s'
        mistake: |-
          The apostrophe may suggest ownership, but “it’s” is short for “it is.” It is also singular, while the birds are plural.
    rationale: |-
      The blank tells whose nests these are. They belong to the “small birds called sociable weavers,” so you need a word that is both plural and possessive: “their.”
      Possessive words such as “its” and “their” have no apostrophes. If a choice has one, expand it into two words and listen to whether the sentence still works.

  - id: fss-130
    difficulty: hard
    topic: Boal's forum theater
    passage: |-
      Forum theater, in which spectators halt a play and step into its roles, might not exist today had a woman in one of director Augusto Boal’s audiences not lost patience with the actors, who kept misinterpreting her suggestions, and, as Boal later told the story, ______ the stage herself.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'took'
        mistake: |-
          “Took” echoes the past-tense “kept” and “told,” but those sit in side clauses. This verb shares the helper in “had a woman…not,” and “had took” is wrong.
      - text: 'takes'
        mistake: |-
          The present tense suits the description of forum theater, where spectators “halt” and “step.” The woman’s action belongs to a past condition introduced by “had.”
      - text: 'taken'
        correct: true
      - text: 'had taken'
        mistake: |-
          The time is right, but a fresh “had” detaches this verb from “not.” The sentence would then imagine her taking the stage, when it must imagine her not doing so.
    rationale: |-
      “Had a woman…not lost patience” means “if a woman had not lost patience.” The word “and” adds a second action under the same “had…not”: had she not *lost* patience and *taken* the stage. Both verbs must be past participles.
      “Lost” disguises the pattern because it looks like a simple past. When “and” precedes a verb, trace it back to its partner and any helper they share.

  - id: fss-131
    difficulty: easy
    topic: bumblebee buzz pollination
    passage: |-
      A tomato flower holds its pollen inside narrow tubes, where most insects can’t get at it. A bumblebee, however, has a solution. It grips the flower and rapidly vibrates its flight muscles ______ the pollen loose.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'shakes'
        mistake: |-
          “Shakes” matches “grips” and “vibrates,” but no conjunction links it to them. A third main verb can’t simply be dropped in after “muscles.”
      - text: 'shook'
        mistake: |-
          This adds a main verb with nothing to connect it, and it also shifts a present-tense description of the bee into the past.
      - text: 'is shaking'
        mistake: |-
          The “-ing” ending may look like a description, but “is” turns it into a main verb, and the sentence has no room for another.
      - text: 'to shake'
        correct: true
    rationale: |-
      The sentence already has a subject and its verbs: “It grips the flower and rapidly vibrates its flight muscles.” What remains is to say why the bee does this. The infinitive “to shake” expresses that purpose.
      If a clause is complete and there’s no “and” before the blank, look for a form that doesn’t act as a main verb.

  - id: fss-132
    difficulty: medium
    topic: peer tutoring
    passage: |-
      Peer tutoring can benefit the student who teaches as much as the one who is taught. Explaining fractions or verb tenses to classmates who have not yet mastered those topics, many teachers observe, ______ tutors to notice the gaps in their own understanding.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'force'
        mistake: |-
          Plural nouns such as “topics” and “teachers” come just before the blank, but none of them is doing the forcing. The act of explaining is.
      - text: 'have forced'
        mistake: |-
          This copies the plural “have” in “classmates who have not yet mastered.” That verb belongs to a clause describing the classmates, not to the main subject.
      - text: 'forces'
        correct: true
      - text: 'are forcing'
        mistake: |-
          “Fractions or verb tenses” may look like a plural subject, but those are the things being explained. One activity can’t take the verb “are.”
    rationale: |-
      What makes tutors notice their own gaps? *Explaining* does. The whole phrase beginning with that word is the subject, and “many teachers observe” is only an interruption. An activity named by an “-ing” word is singular, so the verb is “forces.”
      Replace a long subject with “it” or “they” to hear which verb agrees.

  - id: fss-133
    difficulty: hard
    topic: Erie Canal
    passage: |-
      Completed in 1825, the Erie Canal linked the Great Lakes to the Hudson River. Only a fraction of what it had cost to haul the same load overland, and falling further as the waterway was enlarged to admit bigger boats, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'the canal, with its low price for carrying a ton of wheat, opened eastern markets to western farms.'
        mistake: |-
          The canal is the topic, so it seems the natural subject. But the canal itself wasn’t a fraction of a hauling cost, and it wasn’t falling.
      - text: 'a ton of wheat from western farms could be carried to eastern markets by canal at a low price.'
        mistake: |-
          “A ton of wheat” echoes “the same load,” but the opening compares one cost with another. This makes the wheat the thing that was falling.
      - text: 'shipments of wheat at the canal’s low price per ton opened eastern markets to western farms.'
        mistake: |-
          Shipments can rise or fall, so this sounds plausible. But a shipment isn’t a fraction of a cost; the price is, and it’s tucked behind “at.”
      - text: 'the canal’s price for carrying a ton of wheat opened eastern markets to western farms.'
        correct: true
    rationale: |-
      The opening phrase never names what it describes, so work it out. Something that is “a fraction of what it had cost” and is “falling further” must be a price. The subject therefore has to be “price,” as it is in “the canal’s price.”
      A possessive after an opening modifier isn’t automatically a trap. What matters is whether the noun that follows the possessive fits the description.

  - id: fss-134
    difficulty: easy
    topic: Calder's mobiles
    passage: |-
      American artist Alexander Calder is famous for his mobiles, hanging sculptures that drift and turn with the slightest breeze. At the ends of their thin, carefully balanced wires ______ flat metal shapes that resemble leaves, fins, or petals.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'is'
        mistake: |-
          “Is” needs a singular subject, and “metal” only describes the subject here. The things at the ends of the wires are “shapes.”
      - text: 'was'
        mistake: |-
          Calder worked in the past, but the text describes his sculptures in the present, and the singular “was” doesn’t agree with “shapes.”
      - text: 'are'
        correct: true
      - text: 'has been'
        mistake: |-
          “Has” goes with one thing. Turn the sentence around and you get “flat metal shapes has been at the ends,” which doesn’t agree.
    rationale: |-
      This sentence starts with a location and puts its subject after the verb. Flip it into the usual order: “Flat metal shapes ______ at the ends of their thin, carefully balanced wires.” The plural subject “shapes” takes “are.”
      When a sentence opens by telling you where, look after the blank to find out what is there.

  - id: fss-135
    difficulty: hard
    topic: seagrass carbon storage
    passage: |-
      By depriving microbes of the oxygen they would need to digest ______ quickly, the waterlogged sediments beneath seagrass meadows allow much of the carbon-rich debris that the plants shed over their lifetimes to remain intact for centuries, sometimes in layers several meters thick.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'them'
        mistake: |-
          Plurals surround the blank, but the sentence isn’t about digesting microbes, sediments, or living meadows. What escapes digestion and remains intact is the “debris.”
      - text: 'those'
        mistake: |-
          “Those” would have to point to a plural noun. “Debris” ends in *s* and involves many pieces, but it is singular, as “much of” shows.
      - text: 'themselves'
        mistake: |-
          This agrees with “they,” the microbes, but it would mean that the microbes need oxygen in order to digest their own bodies.
      - text: 'it'
        correct: true
    rationale: |-
      This pronoun comes before the noun it stands for. Ask what the microbes would digest if they had oxygen: the thing that instead remains intact, “the carbon-rich debris.” “Debris” is a singular mass noun, so the pronoun is “it.”
      A pronoun in an opening phrase may point forward. Use the sentence’s logic to find its noun before you check number.

  - id: fss-136
    difficulty: medium
    topic: penalty kick strategy
    passage: |-
      A penalty kick reaches the goal so quickly that a goalkeeper usually must begin diving before seeing where it is headed. Many goalkeepers therefore study several opposing ______ before a match, hoping to learn which corner each of those opponents prefers.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'players’ previous attempts'
        correct: true
      - text: 'player’s previous attempts'
        mistake: |-
          An apostrophe before the *s* indicates one player. “Each of those opponents” shows that the goalkeepers are studying more than one.
      - text: 'players previous attempts'
        mistake: |-
          “Several opposing players” sounds finished, but the players are the ones who made the attempts. That relationship has to be marked with an apostrophe.
      - text: 'players’ previous attempts’'
        mistake: |-
          The first apostrophe is right, but the second suggests that the attempts own something. No noun follows for them to possess.
    rationale: |-
      Take the nouns one at a time. The attempts belong to the players, and “each of those opponents” confirms that there are several, so you need the plural possessive “players’.” The attempts are simply what goalkeepers study, so that word is a plain plural.
      Try an “of” phrase: “the previous attempts of several players.” Only the noun after “of” gets the apostrophe.

  - id: fss-137
    difficulty: hard
    topic: Sardinian nuraghi
    passage: |-
      So skillfully did the Bronze Age builders of Sardinia’s nuraghi lay each of the many rings of unmortared stones that form the towers’ vaults, setting ______ slightly farther inward than those of the one beneath, that some chambers are still intact after three thousand years.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their blocks'
        mistake: |-
          “Builders,” “rings,” and “vaults” all invite a plural. But the comparison with “the one beneath” shows that the blocks belong to a single ring at a time.
      - text: 'its blocks'
        correct: true
      - text: 'their block'
        mistake: |-
          This gets both numbers backward. The owner is the singular “each,” and the things owned must be plural to match “those” later in the comparison.
      - text: 'its block'
        mistake: |-
          “Its” correctly refers to each ring, but a ring has many blocks, and the later word “those” needs a plural noun to stand for.
    rationale: |-
      Spell out the comparison: the builders set the blocks of *one ring* farther inward than the blocks of the ring beneath. The owner is “each” of the rings, which is singular, so use “its.” The pronoun “those” stands for the things owned, so “blocks” is plural.
      A possessive agrees with the owner, however many things are owned. The other half of a comparison can reveal both.

  - id: fss-138
    difficulty: easy
    topic: noise-canceling headphones
    passage: |-
      Noise-canceling headphones fight sound with sound. Whenever a tiny microphone detects a steady noise, such as the hum of an airplane engine, a circuit immediately ______ an opposite sound wave. The two waves meet, and the hum fades.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'produced'
        mistake: |-
          The past tense would describe one finished event. The text explains how the headphones work every time, using present-tense verbs such as “detects.”
      - text: 'produces'
        correct: true
      - text: 'had produced'
        mistake: |-
          “Had produced” places an action before some other past event. Here the circuit responds after the microphone detects noise, and nothing is in the past.
      - text: 'was producing'
        mistake: |-
          This describes something in progress at an earlier time, which clashes with the repeated, present-tense action signaled by “whenever a tiny microphone detects.”
    rationale: |-
      The text describes how a device normally works, and all its other verbs are in the simple present: “fight,” “detects,” “meet,” and “fades.” The circuit’s action is one more step in that same process, so it should be “produces.”
      Keep the tense steady unless the text gives you a reason to move to a different time.

  - id: fss-139
    difficulty: medium
    topic: Maria Martinez's blackware
    passage: |-
      Potter Maria Martinez of San Ildefonso Pueblo, New Mexico, won international fame without using glaze. The method that she and her husband, Julian, refined around 1920, smothering the fire with dried manure so that trapped smoke darkened the polished clay, ______ vessels with a deep black, mirrorlike shine.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'yielding'
        mistake: |-
          This seems to continue the pattern of “smothering.” But “refined” and “darkened” are inside dependent clauses, so “the method” would never get a main verb.
      - text: 'yielded'
        correct: true
      - text: 'to yield'
        mistake: |-
          “To yield” could state the purpose of smothering the fire, but an infinitive can’t serve as the main verb that the sentence still lacks.
      - text: 'which yielded'
        mistake: |-
          “Which” begins one more dependent clause. The result is a long description of the method that never becomes a complete sentence.
    rationale: |-
      The subject is “the method.” The clause “that she and her husband…refined” identifies it, and the “smothering” phrase explains it, but neither supplies its verb. The blank must do so: “The method…yielded vessels with a deep black, mirrorlike shine.”
      A sentence can be full of verbs and still lack a main one. Match each verb to its subject and see what’s left over.

  - id: fss-140
    difficulty: hard
    topic: piezoelectric sensors
    passage: |-
      Piezoelectric materials turn mechanical strain into voltage. So reliably ______ bending strips of these materials, some of them thinner than the pages of a book, even slightly out of shape produce measurable signals that engineers use the strips as sensors in devices ranging from guitar pickups to bridge monitors.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'do'
        mistake: |-
          “Bending strips” looks like a plural subject, meaning strips that bend. But the phrase continues after the interruption: “bending strips…even slightly out of shape” names a single action.
      - text: 'are'
        mistake: |-
          “Are bending” sounds like a familiar verb, but “bending” begins the subject here. The helper has to combine with “produce,” and “are produce” is ungrammatical.
      - text: 'does'
        correct: true
      - text: 'has'
        mistake: |-
          The singular is right, because the subject is the act of bending. “Has” would need “produced,” however, and the sentence supplies the base form “produce.”
    rationale: |-
      “So reliably” moves the helping verb ahead of its subject. Skip the interruption and restore the usual order: “Bending strips of these materials even slightly out of shape *does* produce measurable signals.” The subject is the act of bending, which is singular; “strips” is only what gets bent.
      An “-ing” word before a plural noun may describe that noun or act on it. Read the whole phrase to find out which.

  - id: fss-141
    difficulty: medium
    topic: weak ties in job searches
    passage: |-
      Close friends tend to know the same people and hear the same news, so they may have little fresh information to offer someone looking for work. Less devoted to the job seeker but more likely to move in unfamiliar circles, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'a casual acquaintance’s tip can prove more valuable.'
        mistake: |-
          The acquaintance comes first but only as a possessive. The subject is “tip,” and a tip can’t feel more or less devoted to anyone.
      - text: 'more valuable tips can come from a casual acquaintance.'
        mistake: |-
          Tips do circulate, so half of the opening seems to fit. But “less devoted to the job seeker” can describe only a person.
      - text: 'asking a casual acquaintance can produce more valuable tips.'
        mistake: |-
          The advice is sensible, but the subject is the act of “asking,” which neither feels devotion nor moves in social circles.
      - text: 'a casual acquaintance can be a source of more valuable tips.'
        correct: true
    rationale: |-
      The opening phrase describes someone who is less devoted than a close friend but who knows different people. That is “a casual acquaintance,” so this noun must be the subject right after the comma.
      Opening modifiers don’t always contain an “-ing” or “-ed” verb. A phrase built on a comparison needs a logical subject too, and every part of it must fit.

  - id: fss-142
    difficulty: easy
    topic: pumped hydro storage
    passage: |-
      A pumped hydro plant works like a giant battery. When electricity is plentiful, powerful pumps ______ water uphill into a reservoir. Later, when demand rises, the water is released to spin turbines on its way back down.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'push'
        correct: true
      - text: 'pushes'
        mistake: |-
          The ending may seem to match “pumps,” but a present-tense verb ending in *s* is singular. One pump pushes; several pumps push.
      - text: 'is pushing'
        mistake: |-
          “Is” agrees with “electricity,” the subject of the opening clause. The things moving the water are the “pumps,” which are plural.
      - text: 'has pushed'
        mistake: |-
          “Has” would suit the single plant in the first sentence. This sentence has its own subject, “powerful pumps,” which can’t take a singular verb.
    rationale: |-
      Ask what moves the water uphill. The answer is “powerful pumps,” a plural subject, so the verb must be the plural form “push.” The words “when electricity is plentiful” only tell you when this happens.
      Each clause has its own subject, so make the verb agree with the one in its own clause.

  - id: fss-143
    difficulty: hard
    topic: shape-note singing
    passage: |-
      Central to the character of a traditional shape-note gathering, at which no instrument is played and no audience is expected, ______ the seating plan, a hollow square with each voice part facing inward from one side, and the custom of singing a tune’s syllables before attempting its text.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'is'
        mistake: |-
          “Is the seating plan” sounds right, and every noun before the blank is singular. But the subject continues after the description of the square: “and the custom.”
      - text: 'are'
        correct: true
      - text: 'has been'
        mistake: |-
          This could agree with “character” or “gathering,” but both follow prepositions in the opening phrase. The actual subject comes later and names two things.
      - text: 'remains'
        mistake: |-
          The meaning suits a lasting tradition, but “remains” is singular. It accounts for the seating plan and overlooks the custom joined to it by “and.”
    rationale: |-
      The sentence is inverted, so its subject follows the verb. Skip the description of the hollow square and restore normal order: “The seating plan and the custom…______ central to the character of a…gathering.” Two things joined by “and” take the plural “are.”
      In an inverted sentence, don’t stop at the first noun after the blank. Read to the period to collect the entire subject.

  - id: fss-144
    difficulty: easy
    topic: Antarctic Treaty
    passage: |-
      In 1959, twelve ______ signed the Antarctic Treaty, setting the continent aside for peaceful purposes. The agreement bans military bases there and calls on scientists to share the results of their research freely.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'nations’ representatives'
        correct: true
      - text: 'nation’s representatives'
        mistake: |-
          “Nation’s” refers to a single nation, but a treaty is made among several, and “twelve” calls for a plural noun after it.
      - text: 'nations representatives'
        mistake: |-
          Both words are correctly plural, but nothing shows that the representatives belong to the nations. The first noun needs an apostrophe.
      - text: 'nations’ representative’s'
        mistake: |-
          The representatives did the signing and don’t own anything in this sentence. A noun that is merely plural takes no apostrophe.
    rationale: |-
      The signers were the representatives of twelve nations. Since the nations are plural and the representatives belong to them, write “nations’,” with the apostrophe after the *s*. “Representatives” is the subject of “signed” and needs only a plural ending.
      Form the plural first; then add an apostrophe only if that noun possesses the next one.

  - id: fss-145
    difficulty: medium
    topic: coffee-ring effect
    passage: |-
      Why is a dried coffee stain darkest at its rim? The particles in a spilled drop start out evenly distributed, but as water evaporates from the edge, liquid from the center flows outward to replace what is lost, carrying ______ along and building up a thin brown ring.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'it'
        mistake: |-
          “Water,” “edge,” and “liquid” are closer to the blank, but none of them is the material that gets carried outward and left as a brown ring.
      - text: 'them'
        correct: true
      - text: 'itself'
        mistake: |-
          This would have the liquid carrying the liquid. The sentence needs to explain what becomes of the particles that “start out evenly distributed.”
      - text: 'that'
        mistake: |-
          “That” would point to “what is lost,” the evaporated water. Water that has already left the drop can’t be carried to the rim.
    rationale: |-
      Ask what the flowing liquid carries to the rim to make a brown ring. It must be “the particles,” which begin evenly spread and end up at the edge. That noun is plural, so the pronoun is “them.”
      The nearest noun isn’t always the one a pronoun replaces. Put each candidate in the blank and see which makes sense.
