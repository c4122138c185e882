subskill: Form, Structure, and Sense
questions:
  - id: fss-001
    difficulty: easy
    topic: Goryeo celadon
    passage: |-
      During Korea’s Goryeo dynasty (918–1392), potters carved cranes and clouds into clay vessels, filled the grooves with white or black clay, and added a gray-green glaze. Today, the delicacy of these designs ______ museum visitors to lean in for a closer look.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'prompts'
        correct: true
      - text: 'prompt'
        mistake: |-
          This plural verb sounds right after “designs,” but that noun only finishes the phrase beginning with “of.” The subject is the singular “delicacy.”
      - text: 'are prompting'
        mistake: |-
          “Are” needs a plural subject. The designs are many, but the sentence is about one quality they share, and “the delicacy are prompting” doesn’t work.
      - text: 'have prompted'
        mistake: |-
          The helping verb has to agree with the subject too. A singular noun such as “delicacy” would take “has prompted,” not “have prompted.”
    rationale: |-
      Ask what makes visitors lean in: “the delicacy of these designs.” The words “of these designs” only describe the subject, which is the singular noun “delicacy.” It takes the singular verb “prompts.”
      When an “of” phrase comes between a subject and its verb, cover it and read what is left: “the delicacy prompts.”

  - id: fss-002
    difficulty: medium
    topic: Nok terracotta sites
    passage: |-
      In central Nigeria, terracotta sculptures made by the Nok culture more than two thousand years ago have often turned up far from the sites where they were first buried. Washed downhill by rain and tumbled along streambeds, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'archaeologists can learn little from such figures about how Nok people used them.'
        mistake: |-
          The clause is sensible on its own, but placed here it says that the archaeologists were washed downhill and tumbled along streambeds.
      - text: 'such figures’ role in Nok life is difficult for archaeologists to determine.'
        mistake: |-
          The figures seem to come first, but “figures’” is a possessive. The subject is “role,” and rain can’t wash a role down a hill.
      - text: 'there is little that such figures can tell archaeologists about Nok life.'
        mistake: |-
          Opening with “there is little” buries the figures in the middle of the clause, leaving the description of washing and tumbling with nothing to attach to.
      - text: 'such figures offer archaeologists few clues about how Nok people used them.'
        correct: true
    rationale: |-
      The sentence opens with a description: “Washed downhill by rain and tumbled along streambeds.” Whatever was washed and tumbled must be the subject that follows the comma. That is the sculptures, so the clause has to have “such figures” as its subject.
      Check the subject itself, not just the first noun you see. A noun with a possessive apostrophe doesn’t count.

  - id: fss-003
    difficulty: hard
    topic: manganese nodules
    passage: |-
      The metals that seawater and sediment deposit around a shark’s tooth dropped onto the deep ocean floor, where currents are so weak and burial is so slow that an object may lie exposed for millions of years, ______ the concentric layers of a manganese nodule, each one a record of the ocean’s past chemistry.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'gradually forming'
        mistake: |-
          This would work if the sentence already had a main verb. “Deposit” belongs to the “that” clause and “dropped” describes the tooth, so the result is a fragment.
      - text: 'which gradually form'
        mistake: |-
          “Form” agrees with “metals,” but “which” locks it inside yet another describing clause. The sentence ends without making any statement about its subject.
      - text: 'gradually form'
        correct: true
      - text: 'and gradually form'
        mistake: |-
          “And” would join “form” to an earlier main verb. “Dropped” looks like one, but it means “that was dropped” and tells which tooth is meant.
    rationale: |-
      The subject is “The metals.” Test each verb that follows it. “Deposit” is what seawater and sediment do, “dropped” describes the tooth, and “are,” “is” and “may lie” sit inside the “where” clause. None belongs to the metals.
      The blank must therefore supply the main verb: “The metals…gradually form the concentric layers.” A sentence can be crowded with verbs and still lack the one it needs.

  - id: fss-004
    difficulty: easy
    topic: quasicrystals explained
    passage: |-
      An ordinary crystal is built from one small unit repeated again and again, like the squares on a checkerboard. Inside a quasicrystal, however, there ______ atoms arranged in an orderly pattern that never exactly repeats.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'are'
        correct: true
      - text: 'is'
        mistake: |-
          “Is” matches “quasicrystal,” but that word only tells where the atoms are. The verb has to match the plural “atoms,” which comes after it.
      - text: 'was'
        mistake: |-
          “Was” is singular, so it clashes with “atoms.” It also moves into the past, though the text describes what these materials are always like.
      - text: 'has been'
        mistake: |-
          “There has been” can introduce only one thing. Turn the sentence around and you get “atoms has been,” which shows the mismatch.
    rationale: |-
      “There” is never the subject in a sentence like this one. The real subject comes after the verb, and here it is the plural noun “atoms,” so the verb must be “are.”
      When a sentence runs backward, put it in the usual order to check it: “Atoms are inside a quasicrystal.”

  - id: fss-005
    difficulty: hard
    topic: Jantar Mantar observatories
    passage: |-
      The eighteenth-century ruler Jai Singh II had enormous masonry instruments built at five observatories in India. He attributed errors he had found in the tables that astronomers of his day, following long tradition, used to predict the positions of the ______ on devices too small to be finely marked.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'planets, their compilers having relied'
        mistake: |-
          The added phrase is well formed and gives a reason, but it leaves “He attributed errors” unfinished. The earlier “to predict” belongs with “used,” so it can’t complete “attributed.”
      - text: 'planets because their compilers had relied'
        mistake: |-
          “Because” suits the logic, but you attribute something *to* a cause. This version never completes that verb and offers only a reason for the attributing.
      - text: 'planets to their compilers’ having relied'
        correct: true
      - text: 'planets to have come from relying'
        mistake: |-
          This borrows the pattern of “believed the errors to have come.” After “attributed,” though, “to” is a preposition and needs a noun phrase, not an infinitive.
    rationale: |-
      Everything from “he had found” through “planets” only identifies the errors. What remains is “He attributed errors…,” which still needs “to” and a cause. That cause must act as a noun, and a possessive plus an “-ing” phrase does: “their compilers’ having relied” on small devices.
      After a long description, return to the main verb and check that it has everything it requires.

  - id: fss-006
    difficulty: medium
    topic: Brecht's distancing
    passage: |-
      Playwright Bertolt Brecht wanted spectators to think critically instead of losing themselves in a story. A production that follows his principles, far from hiding the lights, ropes, and musicians from viewers, puts ______ inner workings on display so that no one can mistake the play for real life.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its'
        correct: true
      - text: 'their'
        mistake: |-
          Several plural nouns come just before the blank, but the inner workings on display aren’t those of the viewers or musicians. They belong to one production.
      - text: 'it’s'
        mistake: |-
          The apostrophe looks possessive, but “it’s” is short for “it is.” Spelled out, the sentence would read “puts it is inner workings on display.”
      - text: 'they’re'
        mistake: |-
          This contraction means “they are,” so it can’t show ownership of the inner workings. It is also plural, while the owner here is singular.
    rationale: |-
      Whose inner workings are displayed? Skip the interruption between the commas and you have “A production…puts ______ inner workings on display.” The owner is one production, so you need the singular possessive “its.”
      Find the owner by meaning, not by nearness, and remember that the possessives “its” and “their” have no apostrophe.

  - id: fss-007
    difficulty: hard
    topic: hot Jupiter migration
    passage: |-
      Not until the mid-1990s, when astronomers detected a giant planet circling a sunlike star every four days, did the idea that such worlds migrate inward from colder orbits shed the obscurity in which it had languished ever since theorists first proposed it and ______ a leading explanation for “hot Jupiters.”
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'become'
        correct: true
      - text: 'became'
        mistake: |-
          “Shed” looks like a past tense for this verb to match, and “proposed” is one. But “shed” is a base form following “did,” and “did the idea became” is ungrammatical.
      - text: 'had become'
        mistake: |-
          This pairs with “had languished,” inside the clause describing the obscurity. The idea became a leading explanation only on leaving that obscurity, so the verb belongs with “shed.”
      - text: 'becomes'
        mistake: |-
          The singular “idea” and the present-tense “migrate” make this tempting. However, the verb shares the helper “did,” which already marks the tense and takes a form with no ending.
    rationale: |-
      “Not until” puts the helping verb ahead of the subject. Trim the sentence to its frame: “Not until the mid-1990s did the idea…shed the obscurity…and ______ a leading explanation.” Both actions share “did,” so both take the base form: did *shed* and did *become*.
      Verbs such as “shed,” “put,” and “set” look the same in the past tense. Check for an earlier helper before matching one.

  - id: fss-008
    difficulty: easy
    topic: blood donor reminders
    passage: |-
      Donated red blood cells can be stored for only about six weeks, so blood banks depend on repeat visits. Text messages are an inexpensive way to remind past donors, and a clinic can send ______ to thousands of phones at once.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'it'
        mistake: |-
          The singular “it” could match “way” or “clinic,” but neither of those gets sent to a phone. The things being sent are plural.
      - text: 'them'
        correct: true
      - text: 'that'
        mistake: |-
          “That” points to a single thing or idea. The sentence has named “text messages,” in the plural, as what the clinic sends out.
      - text: 'itself'
        mistake: |-
          “Itself” refers back to the subject of the clause, so the clinic would be sending the clinic to thousands of phones instead of sending messages.
    rationale: |-
      Work out what the pronoun replaces by asking what a clinic can send to phones. The answer is “text messages,” a plural noun, so the pronoun must be the plural “them.”
      To test any pronoun, put the noun back in its place: “a clinic can send text messages to thousands of phones.”

  - id: fss-009
    difficulty: medium
    topic: squirting cucumber seeds
    passage: |-
      As a squirting cucumber ripens, pressurized fluid builds up inside it. When the fruit finally breaks from its stalk, a jet of liquid shoots through the opening, carrying the ______ as far as ten meters away, where they won’t have to compete with their parent for light.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'plants seeds'
        mistake: |-
          With no apostrophe, two plural nouns sit side by side and nothing shows that the seeds belong to the plant that produced them.
      - text: 'plants’ seeds'
        mistake: |-
          An apostrophe after the *s* means several plants. The text follows a single fruit, and “their parent” confirms that all its seeds come from one plant.
      - text: 'plant’s seed’s'
        mistake: |-
          The first apostrophe is right, but the seeds don’t own anything in this sentence. They are just the things carried, so they need a plain plural.
      - text: 'plant’s seeds'
        correct: true
    rationale: |-
      The text describes one fruit and one “parent,” so there is one plant. It owns the seeds, which makes it a singular possessive: “plant’s.” The seeds are many (“they won’t have to compete”) and own nothing, so “seeds” takes no apostrophe.
      Try rewording with “of”: in “the seeds of the plant,” the noun after “of” is the one that needs the apostrophe.

  - id: fss-010
    difficulty: hard
    topic: Belitung shipwreck
    passage: |-
      No less revealing than the tens of thousands of Chinese bowls that divers recovered from a ninth-century ship wrecked near Indonesia’s Belitung Island ______ the hull timbers’ method of attachment: the planks were stitched together with cord, as were those of vessels built around the Arabian Sea.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'are'
        mistake: |-
          This agrees with “tens of thousands of Chinese bowls,” but the bowls follow “than” and serve only as a comparison. The subject comes after the blank.
      - text: 'were'
        mistake: |-
          If you looked past the blank and stopped at “timbers’,” a plural seems right. That word is a possessive describing the real subject, the singular “method.”
      - text: 'being'
        mistake: |-
          “Being” avoids the choice between singular and plural, but it can’t act as a main verb, and the words before this colon must form a complete clause.
      - text: 'is'
        correct: true
    rationale: |-
      The sentence opens with a comparison and saves its subject for after the verb. Put it in the usual order: “The hull timbers’ method of attachment ______ no less revealing than the…bowls.” The subject is the singular “method,” so the verb is “is.”
      Plurals stand on both sides of the blank, but neither a noun after “than” nor a possessive can be this verb’s subject.

  - id: fss-011
    difficulty: medium
    topic: Navajo code talkers
    passage: |-
      During World War II, Navajo members of the US Marine Corps sent battlefield messages in a code based on their own language. Having memorized hundreds of special terms, such as the Navajo word for “turtle” to mean “tank,” ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'orders could be relayed by the code talkers without the use of a codebook.'
        mistake: |-
          The code talkers appear, but only after “by.” The subject is “orders,” so the sentence claims that the orders memorized hundreds of terms.
      - text: 'the code talkers could relay orders without having to consult a codebook.'
        correct: true
      - text: 'the code talkers’ speed in relaying orders did not depend on a codebook.'
        mistake: |-
          This begins with the right people, but the apostrophe turns them into a description of “speed.” Speed is then what did the memorizing.
      - text: 'no codebook was needed when the code talkers relayed orders.'
        mistake: |-
          The idea follows logically, but the opening phrase attaches to the subject “no codebook,” and a book isn’t capable of memorizing anything.
    rationale: |-
      “Having memorized hundreds of special terms” describes people, and the example about “turtle” and “tank” just extends that opening phrase. The subject that comes next must be the people who did the memorizing: “the code talkers.”
      However long an introductory phrase runs, ask who performed its action, and make that the subject of the main clause.

  - id: fss-012
    difficulty: easy
    topic: toddler helping
    passage: |-
      The urge to help appears early in life. When an adult drops a spoon and seems unable to reach it, many toddlers will put down ______ toys, cross the room, and hand the spoon back without being asked.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its'
        mistake: |-
          “Its” does show ownership, but only for one thing, such as the spoon. The toys belong to “many toddlers,” which is plural.
      - text: 'their'
        correct: true
      - text: 'they’re'
        mistake: |-
          This sounds like the word you need, but it stands for “they are.” The sentence would say that toddlers “put down they are toys.”
      - text: 'it’s'
        mistake: |-
          “It’s” means “it is” or “it has.” Neither phrase fits before “toys,” and a singular pronoun can’t refer to a group of toddlers.
    rationale: |-
      The blank tells whose toys get put down. They belong to “many toddlers,” so you need a word that is both plural and possessive: “their.”
      If a choice has an apostrophe, expand it into two words and reread. When “they are” or “it is” makes no sense, the contraction is wrong.

  - id: fss-013
    difficulty: hard
    topic: Taq polymerase
    passage: |-
      Copying DNA by the polymerase chain reaction involves heating a sample almost to boiling dozens of times. Taq polymerase is suited to the job because the enzymes of its source, a bacterium that was discovered in a Yellowstone hot spring, withstand such treatment far better than ______ the typical microbe’s, few of which would last a single cycle.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'does'
        mistake: |-
          “Does the typical microbe” sounds right, but the apostrophe shows that the microbe isn’t the subject. The subject is its unstated “enzymes,” as “few of which” confirms.
      - text: 'is'
        mistake: |-
          This echoes “Taq polymerase is suited,” but the comparison concerns how well enzymes “withstand” heat. A form of “be” can’t stand in for that verb, and the subject is plural.
      - text: 'are'
        mistake: |-
          The number is right, since the microbe’s enzymes are meant. But “are” can repeat only an earlier form of “be,” and the verb being repeated is “withstand.”
      - text: 'do'
        correct: true
    rationale: |-
      After “than,” the verb comes before its subject, and two words have been left out. Restore them: these enzymes withstand heat better than the typical microbe’s *enzymes withstand* it. The subject is plural, and the helper that replaces an action verb is “do.”
      When a possessive stands alone, the verb agrees with the omitted thing owned, not with the owner.

  - id: fss-014
    difficulty: easy
    topic: infant pointing
    passage: |-
      Most babies begin pointing at around the time of their first birthday, and they don’t do it just to ask for things. A baby who spots a dog across the street often ______ simply to share the exciting sight with a parent.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'pointing'
        mistake: |-
          An *-ing* word can’t be a main verb without a helper such as “is.” “A baby often pointing” leaves the sentence as a fragment.
      - text: 'points'
        correct: true
      - text: 'to point'
        mistake: |-
          This mirrors “to share” later in the sentence, but a “to” form can’t carry a sentence. The subject, “A baby,” would be left without a verb.
      - text: 'having pointed'
        mistake: |-
          “Having pointed” sets up something the baby does next, but no such action ever arrives. “Spots” can’t fill in, since it belongs to the “who” clause.
    rationale: |-
      The subject of the second sentence is “A baby,” and “who spots a dog across the street” only tells which baby. The sentence still needs a main verb, and “points” is the one choice that can do that job.
      Read the subject and the choice together. “A baby points” is a complete statement.

  - id: fss-015
    difficulty: medium
    topic: pumice rafts
    passage: |-
      When an undersea volcano erupts, it can release enough floating rock to cover many square kilometers of ocean. The barnacles, algae, and young corals that settle on such a raft of pumice during its slow drift across the Pacific ______ carried to reefs they could not otherwise reach.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'is'
        mistake: |-
          “Pacific,” “drift” and “raft” are all singular and close to the blank, but each sits inside the clause that describes the organisms being carried.
      - text: 'has been'
        mistake: |-
          This fits if you take the raft to be the subject. The raft does the carrying, though; the subject is the list of three kinds of passengers.
      - text: 'was'
        mistake: |-
          A list joined by “and” needs a plural verb. “Was” is singular, and it also breaks from the present tense of “erupts” and “settle.”
      - text: 'are'
        correct: true
    rationale: |-
      What gets carried to reefs? “The barnacles, algae, and young corals.” Everything from “that settle” to “the Pacific” merely describes them. A subject made of several things joined by “and” is plural, so the verb is “are.”
      When a long clause separates subject from verb, go back to the start of the sentence instead of trusting the nearest noun.

  - id: fss-016
    difficulty: hard
    topic: Pakistani truck art
    passage: |-
      Pakistan’s freight trucks blaze with painted birds and flowers. The style that admirers abroad often take twentieth-century artisans, most of whom worked in roadside shops and had no academic training, ______ much to older traditions of decorating carts and carriages.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'invented outright actually owes'
        mistake: |-
          “Artisans invented” sounds like a subject and verb, but “artisans” is the object of “take.” Admirers can take them *to have* invented a style; “take them invented” is ungrammatical.
      - text: 'to have invented outright, actually owing'
        mistake: |-
          The infinitive correctly completes “take,” but it is still inside the clause describing the style. With “owing” as well, “The style” never gets a main verb.
      - text: 'to have invented outright actually owes'
        correct: true
      - text: 'had invented outright, actually owing'
        mistake: |-
          This reads as though “artisans had invented” were the main clause. The sentence’s subject is “The style,” which is left without a verb, and “take” is left incomplete.
    rationale: |-
      Two structures are unfinished at the blank. In the inner one, “take” means “suppose” and needs an infinitive, as in “I took her to be the owner”: admirers take artisans “to have invented” the style. The outer subject, “The style,” then needs its main verb, “owes.”
      When one clause is nested in another, complete the inner clause first and then the outer one.

  - id: fss-017
    difficulty: easy
    topic: Great Trigonometrical Survey
    passage: |-
      Begun in 1802, the Great Trigonometrical Survey mapped India by measuring the angles between distant landmarks. Its most important tool was an instrument called a theodolite. Weighing about half a ton, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'a team of workers had to carry the theodolite from hill to hill.'
        mistake: |-
          The active wording is appealing, but it assigns the half-ton weight to the workers. The text is explaining how heavy their instrument was.
      - text: 'carrying the theodolite from hill to hill required a team of workers.'
        mistake: |-
          The subject here is the act of “carrying.” An activity has no weight, so the opening phrase is left with nothing it can describe.
      - text: 'the theodolite had to be carried from hill to hill by a team of workers.'
        correct: true
      - text: 'each trip from hill to hill with the theodolite required a team of workers.'
        mistake: |-
          This tells the reader that each trip weighed half a ton. The heavy object is mentioned too late, tucked in after the word “with.”
    rationale: |-
      What weighed about half a ton? The theodolite did, so “the theodolite” must come right after the comma as the subject of the sentence.
      An opening description attaches to the subject that follows it. If putting the right noun there takes a passive verb such as “be carried,” that is perfectly correct.

  - id: fss-018
    difficulty: hard
    topic: Triton retrograde orbit
    passage: |-
      Moons that form alongside a planet generally circle it in the direction that it spins. Neptune’s moon Triton, its orbit steeply tilted and its direction of travel, unlike that of any other large moon in the solar system, ______ counter to the planet’s rotation, is therefore thought to have formed elsewhere and been captured.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'runs'
        mistake: |-
          “Runs” seems to give “Triton” or “its direction” a needed verb. But Triton’s verb, “is thought,” comes later, and a second full clause can’t be wedged in with commas.
      - text: 'has run'
        mistake: |-
          Triton’s motion has indeed lasted for ages, but “has run” is a main-verb form. It collides with “is therefore thought,” and no conjunction joins the two.
      - text: 'running'
        correct: true
      - text: 'which runs'
        mistake: |-
          “Which” avoids a second main verb, but it strands “its direction of travel.” That noun needs a describing word of its own to parallel “its orbit steeply tilted.”
    rationale: |-
      Read to the end first. The main clause is “Neptune’s moon Triton…is therefore thought to have formed elsewhere,” so everything in between must be description.
      That description has two matching parts: “its orbit steeply tilted” and “its direction of travel…running counter to the planet’s rotation.” Each pairs a noun with a participle. Once a subject has its main verb, an interruption can’t bring in another.

  - id: fss-019
    difficulty: medium
    topic: toucan bill heat loss
    passage: |-
      A toco toucan’s enormous bill works like an adjustable radiator. The blood vessels that lie just beneath the surface of the bill release body heat on a warm afternoon, but when the air cools, the bird conserves warmth by narrowing ______ so that less blood can pass through.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'them'
        correct: true
      - text: 'it'
        mistake: |-
          The text is mostly about the bill, which makes “it” tempting. But a toucan can’t narrow its rigid bill; it narrows the vessels that blood passes through.
      - text: 'itself'
        mistake: |-
          A reflexive pronoun sends the action back to the subject, so this has the whole bird growing narrower instead of just its blood vessels.
      - text: 'themselves'
        mistake: |-
          The number is right, but “themselves” works only when the same things perform and receive the action. Here the bird does the narrowing, and “bird” is singular.
    rationale: |-
      Ask what gets narrowed “so that less blood can pass through.” It must be “the blood vessels,” far back at the start of the sentence. That noun is plural, and the bird is acting on the vessels, so the pronoun is “them.”
      The noun a pronoun replaces isn’t always close by. Here you have to pass “warmth,” “air,” “heat” and “bill” to reach it.

  - id: fss-020
    difficulty: hard
    topic: gumboot dance
    passage: |-
      Gumboot dance arose in South Africa’s gold mines, where crews of laborers slapped and stamped out rhythms on their rubber work boots. The routines that professional troupes perform today may be longer and more intricately choreographed than the original ______ remain audible in every step.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'miners, but the art form’s roots'
        mistake: |-
          No noun follows “miners,” so an apostrophe seems unnecessary. Without one, though, the sentence says that routines are longer and more choreographed than people.
      - text: 'miner’s, but the art form’s roots'
        mistake: |-
          A possessive is needed, but this one credits the early routines to a single miner. The text says that whole “crews of laborers” created them.
      - text: 'miners’, but the art forms’ roots'
        mistake: |-
          The comparison is handled correctly, but “forms’” is a plural possessive. The text discusses just one art form, gumboot dance, in its earlier and later stages.
      - text: 'miners’, but the art form’s roots'
        correct: true
    rationale: |-
      Today’s routines are being compared with the original miners’ *routines*. The repeated noun is left out, but the possessive stays, and because there were many miners it is spelled “miners’.” The roots belong to one art form, so that possessive is “form’s.”
      A possessive can stand alone in a comparison, as in “my score was higher than my friends’.” Supply the missing noun to check it.

  - id: fss-021
    difficulty: easy
    topic: jury note-taking
    passage: |-
      Judges once commonly barred jurors from writing anything down, fearing that the task would distract them from the testimony. Now, jurors in a long or complicated trial often ______ notebooks from the court on the first day.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'receive'
        correct: true
      - text: 'receives'
        mistake: |-
          “Receives” agrees with the nearby word “trial,” but a trial isn’t what gets a notebook. The people who do, the “jurors,” are plural.
      - text: 'is receiving'
        mistake: |-
          “Now” may suggest an action in progress, but “is” goes with a singular subject. “Jurors is receiving” fails to agree in number.
      - text: 'has received'
        mistake: |-
          “Has” would suit one juror. Because the sentence speaks of jurors in general, the helping verb would have to be the plural “have.”
    rationale: |-
      The people who get notebooks are the “jurors.” The phrase “in a long or complicated trial” tells which jurors but doesn’t change the subject. A plural subject takes the plural verb “receive.”
      If you’re unsure of a verb, swap the subject for a pronoun: “they receive” sounds right, and “they receives” doesn’t.

  - id: fss-022
    difficulty: medium
    topic: fast radio bursts
    passage: |-
      Astronomers have cataloged thousands of fast radio bursts since the first was reported in 2007. From far beyond the edge of our own galaxy ______ these mysterious flashes of energy, most of them lasting no more than a few thousandths of a second.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'comes'
        mistake: |-
          “Galaxy comes” sounds natural, but the galaxy isn’t coming from anywhere. It is part of the opening phrase that tells where the flashes start.
      - text: 'has come'
        mistake: |-
          The tense echoes “have cataloged,” but “has” is singular. It would match “edge” or “energy,” and neither of those is the subject.
      - text: 'come'
        correct: true
      - text: 'is coming'
        mistake: |-
          In normal order, this would read “these mysterious flashes is coming from far beyond,” pairing a plural subject with a singular helping verb.
    rationale: |-
      Everything before the blank is a phrase of location beginning with “From,” so the subject hasn’t appeared yet. It follows the verb: “these mysterious flashes.” That plural subject needs “come.”
      When a sentence opens with a place and goes straight to the verb, look to the right for the subject, then flip the order to check: “These flashes come from far beyond.”

  - id: fss-023
    difficulty: hard
    topic: Amrita Sher-Gil's portraits
    passage: |-
      Amrita Sher-Gil had become one of India’s most original painters by the time she died, in 1941, at twenty-eight. More of her portraits would surely have entered foreign collections by now ______ the export of her work, which the government declared a national treasure in the 1970s, not restricted under a law that remains in force.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'had'
        mistake: |-
          “Would have” often pairs with “had,” but that version needs “not *been* restricted.” Without “been,” the export is doing the restricting, and nothing is named for it to restrict.
      - text: 'were'
        correct: true
      - text: 'was'
        mistake: |-
          “Export” is singular, so this seems to agree. But a contrary-to-fact condition that drops “if” must begin with “were,” even when its subject is singular.
      - text: 'is'
        mistake: |-
          The law does remain in force, which suggests the present tense. The sentence imagines the opposite of that fact, however, and “is” can’t introduce an imagined condition.
    rationale: |-
      “Would surely have entered” signals an imagined situation, so the blank begins a condition with “if” left out. Skip the “which” clause and restore the usual order: “if the export of her work *were* not restricted.” Such conditions use “were” even with a singular subject.
      Before choosing a helping verb, find the rest of the verb. Here it is “restricted,” with no “been” in front of it.

  - id: fss-024
    difficulty: medium
    topic: shift schedule predictability
    passage: |-
      Hourly workers who learn their shifts only a day or two ahead often struggle to arrange childcare, and many eventually quit. A restaurant chain that posts schedules several weeks in advance may therefore find that ______ most experienced cooks and servers.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'its better able to keep its'
        mistake: |-
          The second “its” is correct, but the clause after “find that” needs a subject and a verb. The possessive “its” supplies neither one.
      - text: 'it’s better able to keep its'
        correct: true
      - text: 'they’re better able to keep their'
        mistake: |-
          These forms are spelled correctly for their jobs, but they are plural. Although a chain has many restaurants and managers, “a restaurant chain that posts” is singular.
      - text: 'it’s better able to keep it’s'
        mistake: |-
          The first contraction works, but the second produces “keep it is most experienced cooks.” To show whose cooks they are, drop that apostrophe.
    rationale: |-
      Both pronouns refer to “a restaurant chain,” which is singular. The first spot needs a subject and verb, “it is better able,” so use the contraction “it’s.” The second tells whose cooks and servers they are, so use the possessive “its.”
      Settle singular or plural first. Then try “it is” in each spot, keeping the apostrophe only where those words fit.

  - id: fss-025
    difficulty: easy
    topic: Purépecha metalwork
    passage: |-
      The Purépecha people of western Mexico were expert metalworkers long before Spanish colonizers arrived, and they especially prized bells for their sound and shine. Pouring melted copper into small clay molds, ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'bells for dancers and nobles to wear were made by artisans.'
        mistake: |-
          With “bells” as the subject, the sentence has the bells pouring the copper. They are the product of that work, not the workers.
      - text: 'the artisans’ bells were made for dancers and nobles to wear.'
        mistake: |-
          It looks as though the artisans come first, but “artisans’” only tells whose bells these are. The bells are still the ones doing the pouring.
      - text: 'the making of bells for dancers and nobles was done by artisans.'
        mistake: |-
          “The making of bells” names a process, and a process can’t pour metal. The people who can are left until the last word.
      - text: 'artisans made bells for dancers and nobles to wear.'
        correct: true
    rationale: |-
      Someone was “pouring melted copper into small clay molds,” and the sentence must name that someone right after the comma. The artisans did the pouring, so “artisans” has to be the subject.
      For a quick test, turn the opening phrase into a sentence using each choice’s subject. Only “artisans poured melted copper” makes sense.
